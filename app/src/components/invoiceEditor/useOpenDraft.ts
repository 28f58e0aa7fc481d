import { useEffect, useState } from 'react';
import { openDraft } from '../../store/draftQueue/editorThunks';
import type { LocalDraft } from '../../store/draftQueue/localDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftActions, selectDraft } from '../../store/slices/drafts';
import type { QueryResult } from '../common';

/** Keeps a draft open in the store while the caller is mounted. */
export function useOpenDraft(invoiceId?: string, contactId?: string): QueryResult<LocalDraft> {
  const dispatch = useAppDispatch();
  const [{ localId, error }, setResult] = useState<{ localId?: string; error?: unknown }>({});
  const draft = useAppSelector(state => (localId ? selectDraft(state, localId) : undefined));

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
