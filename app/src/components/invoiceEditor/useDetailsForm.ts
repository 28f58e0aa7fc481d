import { draftSchema } from '@treuva/domain/invoices/schemas';
import { useEffect } from 'react';
import {
  EMPTY_DRAFT_VALUES,
  getCurrentValues,
  type DraftDetails,
} from '../../store/draftQueue/localDraft';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { draftActions, selectDraft } from '../../store/slices/drafts';
import { useSchemaForm } from '../form';

const detailsSchema = draftSchema.pick([
  'issueDate',
  'serviceDateFrom',
  'serviceDateTo',
  'message',
]);

function toDetails({ issueDate, serviceDateFrom, serviceDateTo, message }: DraftDetails) {
  // The end of the period is hidden, and so ignored, while there is no start.
  return { issueDate, serviceDateFrom, serviceDateTo: serviceDateFrom && serviceDateTo, message };
}

/** The form for the dates and the message. Every change is also written to the local draft. */
export function useDetailsForm(localId: string) {
  const dispatch = useAppDispatch();
  // The form only needs its initial values, so it does not subscribe to the store.
  const draft = selectDraft(useAppStore().getState(), localId);
  const initialValues = toDetails(draft ? getCurrentValues(draft) : EMPTY_DRAFT_VALUES);
  const form = useSchemaForm(detailsSchema, initialValues);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          // The form also reports its values when a field registers, which is not an edit.
          if (type !== 'change') return;
          dispatch(draftActions.editDraft({ localId, changes: toDetails(values) }));
        },
      }),
    [subscribe, localId, dispatch],
  );
  return form;
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;
