import { draftSchema } from '@treuva/domain/invoices/schemas';
import { useEffect } from 'react';
import {
  getCurrentValues,
  type DraftDetails,
  type LocalDraft,
} from '../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../store/hooks';
import { draftActions } from '../../store/slices/drafts';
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
export function useDetailsForm(draft: LocalDraft) {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(detailsSchema, toDetails(getCurrentValues(draft)));
  const { subscribe } = form;
  const { localId } = draft;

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
