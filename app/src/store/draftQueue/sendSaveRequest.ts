import { createAsyncThunk } from '@reduxjs/toolkit';
import type { Invoice } from '@treuva/domain/contract/invoices';
import { toFailure, type Failure } from '../../api/requestError';
import type { ThunkExtra } from '../thunkExtra';
import type { LocalDraft, SaveRequest } from './localDraft';

/**
 * Bypasses the base query, which names the current company instead of the draft's own. It rejects
 * with a value, as the base query does, so the session listeners see an expired sign-in.
 */
export const sendSaveRequest = createAsyncThunk<
  Invoice,
  { draft: LocalDraft; request: SaveRequest },
  { extra: ThunkExtra; rejectValue: Failure }
>('drafts/sendSaveRequest', ({ draft, request }, { extra: { api }, rejectWithValue }) => {
  const { invoiceId: id, companyId, version, isConflictCopy } = draft;
  const options = { companyId, idempotencyKey: request.idempotencyKey };
  const response =
    version === null
      ? api.call('createInvoice', { ...request.fields, id, isConflictCopy }, options)
      : api.call('updateInvoice', { ...request.fields, id, version }, options);
  return response.catch((error: unknown) => rejectWithValue(toFailure(error)));
});
