import { endpoints } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { buildRequest } from '@treuva/domain/contract/request';
import { toFailure } from '../../api/requestError';
import { invalidateRecords } from '../../services/baseService';
import { selectIsOnline } from '../slices/connectivity';
import { draftActions, selectDraft, selectUnsyncedDrafts } from '../slices/drafts';
import type { AppThunk } from '../store';
import { handleSaveFailure } from './handleSaveFailure';
import type { LocalDraft } from './localDraft';
import { sendSaveRequest } from './sendSaveRequest';

function buildInvoiceUrl({ id }: Invoice): string {
  return buildRequest(endpoints.getInvoice, { id }).url;
}

/** Resolves to true if the draft may have a further request to send. */
function sendNextRequest(localId: string): AppThunk<boolean> {
  return async (dispatch, getState, { device, draftQueue, offlineCache }) => {
    if (!selectIsOnline(getState())) return false;
    dispatch(draftActions.prepareRequest({ localId, idempotencyKey: device.createUuid() }));
    // The request must be on disk first, so that a restart replays it under the same key.
    await draftQueue.storage.waitForWrites();

    const draft = selectDraft(getState(), localId);
    if (!draft?.pendingRequest) return false;
    const result = await dispatch(sendSaveRequest({ draft, request: draft.pendingRequest }));
    // The user may have signed out or discarded the draft while the request was in flight.
    if (!selectDraft(getState(), localId)) return false;
    if (sendSaveRequest.rejected.match(result)) {
      return dispatch(handleSaveFailure(draft, toFailure(result.payload)));
    }

    // Otherwise the next offline edit would start from a cached, older version and conflict.
    offlineCache.write(draft, buildInvoiceUrl(result.payload), result.payload);
    dispatch(draftActions.confirmRequest({ localId, version: result.payload.version }));
    dispatch(invalidateRecords());
    return true;
  };
}

/** Sends every queued draft to its own company. Resolves to the drafts that remain unsynced. */
export function syncDrafts(): AppThunk<LocalDraft[]> {
  return async (dispatch, getState, { draftQueue }) => {
    async function sendAllRequests() {
      for (const { localId } of selectUnsyncedDrafts(getState())) {
        let hasNextRequest = true;
        while (hasNextRequest) hasNextRequest = await dispatch(sendNextRequest(localId));
      }
    }
    draftQueue.lastSync = draftQueue.lastSync.then(sendAllRequests, sendAllRequests);
    await draftQueue.lastSync;
    return selectUnsyncedDrafts(getState());
  };
}
