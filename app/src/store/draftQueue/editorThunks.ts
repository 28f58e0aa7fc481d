import { ApiError } from '@treuva/domain/errors/apiError';
import { RequestError } from '../../api/requestError';
import { contactService } from '../../services/contacts';
import { FRESH_READ } from '../../services/invoiceEditor';
import { invoiceService } from '../../services/invoices';
import { draftActions, selectDraft, selectQueuedDrafts } from '../slices/drafts';
import { selectScope } from '../slices/session';
import type { AppThunk } from '../store';
import { EMPTY_DRAFT_VALUES, toDraftValues, type LocalDraft } from './localDraft';
import { syncDrafts } from './syncDrafts';

type DraftSource = Pick<LocalDraft, 'invoiceId' | 'version' | 'values' | 'isConflictCopy'>;

function loadServerDraft(id: string): AppThunk<DraftSource> {
  return async dispatch => {
    const request = invoiceService.endpoints.getInvoice.initiate({ id }, FRESH_READ);
    const invoice = await dispatch(request).unwrap();
    if (invoice.status !== 'draft') throw new RequestError(new ApiError('invoice_locked').toBody());
    const { version, isConflictCopy } = invoice;
    return { invoiceId: id, version, isConflictCopy, values: toDraftValues(invoice) };
  };
}

function createEmptyDraft(contactId?: string): AppThunk<DraftSource> {
  return async (dispatch, _getState, { device }) => {
    const source = { invoiceId: device.createUuid(), version: null, isConflictCopy: false };
    if (!contactId) return { ...source, values: EMPTY_DRAFT_VALUES };
    const request = contactService.endpoints.getContact.initiate({ id: contactId }, FRESH_READ);
    const { id, name } = await dispatch(request).unwrap();
    return { ...source, values: { ...EMPTY_DRAFT_VALUES, contact: { id, name } } };
  };
}

/**
 * Opens the queued or stored draft `invoiceId`, or a new one for `contactId`.
 * Resolves to its `localId`.
 */
export function openDraft(invoiceId?: string, contactId?: string): AppThunk<string> {
  return async (dispatch, getState, { device }) => {
    const scope = selectScope(getState());
    if (!scope) throw new Error('openDraft() requires a current company');

    const queuedDraft = selectQueuedDrafts(getState()).find(draft => draft.invoiceId === invoiceId);
    const draft = queuedDraft ?? {
      ...scope,
      ...(await dispatch(invoiceId ? loadServerDraft(invoiceId) : createEmptyDraft(contactId))),
      localId: device.createUuid(),
      editedValues: null,
      needsSync: false,
      pendingRequest: null,
      failure: null,
    };
    dispatch(draftActions.upsertDraft({ ...draft, isOpen: true }));
    return draft.localId;
  };
}

/** Queues the editor's values and empties the queue. Resolves to the draft's state after that. */
export function saveDraft(localId: string): AppThunk<LocalDraft | undefined> {
  return async (dispatch, getState) => {
    // A new draft that only has its preset contact has no edits yet, but must still be created.
    if (selectDraft(getState(), localId)?.version === null) {
      dispatch(draftActions.editDraft({ localId, changes: {} }));
    }
    dispatch(draftActions.commitEdits({ localId }));
    await dispatch(syncDrafts());
    const draft = selectDraft(getState(), localId);
    // The user may have kept typing while a slow request was in flight.
    return draft?.editedValues ? dispatch(saveDraft(localId)) : draft;
  };
}
