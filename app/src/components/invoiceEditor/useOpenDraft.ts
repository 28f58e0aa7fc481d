import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { openDraft } from '../../store/draftQueue/editorThunks';
import { getCurrentValues, type LocalDraft } from '../../store/draftQueue/localDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftActions, selectDraft } from '../../store/slices/drafts';
import type { QueryResult } from '../common';

/** Omits the values that only the details form shows, so that typing renders nothing else. */
function toOpenDraft(draft: LocalDraft) {
  const { localId, invoiceId, failure, isConflictCopy, editedValues } = draft;
  const { contact, issueDate, lines } = getCurrentValues(draft);
  const hasEdits = editedValues !== null;
  return { localId, invoiceId, failure, isConflictCopy, hasEdits, contact, issueDate, lines };
}

export type OpenDraft = ReturnType<typeof toOpenDraft>;

/** Keeps a draft open in the store while the caller is mounted. */
export function useOpenDraft(invoiceId?: string, contactId?: string): QueryResult<OpenDraft> {
  const dispatch = useAppDispatch();
  const [{ localId, error }, setResult] = useState<{ localId?: string; error?: unknown }>({});
  const draft = useAppSelector(state => {
    const localDraft = localId ? selectDraft(state, localId) : undefined;
    return localDraft && toOpenDraft(localDraft);
  }, shallowEqual);

  useEffect(() => {
    if (error) return;
    const opening = dispatch(openDraft(invoiceId, contactId)).then(
      openedId => ({ localId: openedId }),
      (openError: unknown) => ({ error: openError }),
    );
    void opening.then(setResult);
    return () => {
      void opening.then(result => 'localId' in result && dispatch(draftActions.closeDraft(result)));
    };
  }, [invoiceId, contactId, error, dispatch]);

  return { currentData: draft, error, isFetching: !draft && !error, refetch: () => setResult({}) };
}
