import type { Api } from '../../api/api';
import {
  isConnectionFailure,
  toFailure,
  type Failure,
  type FailureCode,
} from '../../api/requestError';
import { showErrorToast } from '../../components/common/toasts';
import { i18n } from '../../i18n/i18n';
import { setOnline } from '../slices/connectivity';
import { draftActions } from '../slices/drafts';
import type { AppThunk } from '../store';
import type { LocalDraft } from './localDraft';
import { translateDraftFailure } from './translateDraftFailure';

const TEMPORARY_CODES: FailureCode[] = [
  'concurrent_change',
  'internal_error',
  'not_signed_in',
  'too_many_requests',
  'unexpected_error',
];

/** True if someone changed, sent or deleted the draft after the version that the save named. */
async function isConflict(api: Api, draft: LocalDraft, { code }: Failure): Promise<boolean> {
  if (draft.version === null) return false;
  if (code !== 'not_found') return code === 'version_conflict' || code === 'invoice_locked';
  // A deleted contact also yields `not_found`.
  return api.call('getInvoice', { id: draft.invoiceId }, { companyId: draft.companyId }).then(
    () => false,
    (error: unknown) => toFailure(error).code === 'not_found',
  );
}

/** Resolves to true if the draft can be sent again at once. */
export function handleSaveFailure(draft: LocalDraft, failure: Failure): AppThunk<boolean> {
  return async (dispatch, _getState, { api, device }) => {
    const { localId } = draft;
    if (isConnectionFailure(failure)) {
      dispatch(setOnline(false));
      return false;
    }
    if (TEMPORARY_CODES.includes(failure.code)) {
      dispatch(draftActions.postponeRequest({ localId, failure }));
      return false;
    }

    if (await isConflict(api, draft, failure)) {
      dispatch(draftActions.rejectRequest({ localId, failure: null }));
      dispatch(draftActions.convertToConflictCopy({ localId, invoiceId: device.createUuid() }));
      showErrorToast(i18n.t('invoiceEditor.queue.conflict'));
    } else {
      dispatch(draftActions.rejectRequest({ localId, failure }));
      showErrorToast(translateDraftFailure(failure));
    }
    return true;
  };
}
