import type { Contact } from '@treuva/domain/contract/contacts';
import type { Invoice, InvoiceLineValues } from '@treuva/domain/contract/invoices';
import type { Failure } from '../../api/requestError';
import type { Scope } from '../slices/session';

export interface DraftLine extends InvoiceLineValues {
  /** Identifies the line in the editor. It is not sent to the server. */
  key: string;
}

export type DraftDetails = Pick<
  Invoice,
  'issueDate' | 'serviceDateFrom' | 'serviceDateTo' | 'message'
>;

export interface DraftValues extends DraftDetails {
  /** A draft without a contact stays on the phone, because the server requires one. */
  contact: Pick<Contact, 'id' | 'name'> | null;
  readyToSend: boolean;
  lines: DraftLine[];
}

export interface SaveRequest {
  idempotencyKey: string;
  fields: DraftDetails & { contactId: string; readyToSend: boolean; lines: InvoiceLineValues[] };
}

/** A draft that is open in the editor, or that has changes which the server has not confirmed. */
export interface LocalDraft extends Scope {
  /** Stays the same when a conflict gives the draft a new `invoiceId`. */
  localId: string;
  invoiceId: string;
  /** The server's version that `values` are based on. Null until the server has the draft. */
  version: number | null;
  /** The values as of opening or the last Save. Only these are synced. */
  values: DraftValues;
  /** The editor's values if they differ from `values`. Cancel discards them. */
  editedValues: DraftValues | null;
  /** True if `values` changed after the last request was built. */
  needsSync: boolean;
  /** A request without a final response. It is replayed unchanged before any later edit. */
  pendingRequest: SaveRequest | null;
  failure: Failure | null;
  isConflictCopy: boolean;
  isOpen: boolean;
}

export const EMPTY_DRAFT_VALUES: DraftValues = {
  contact: null,
  issueDate: null,
  serviceDateFrom: null,
  serviceDateTo: null,
  message: null,
  readyToSend: false,
  lines: [],
};

export function toDraftValues(invoice: Invoice): DraftValues {
  return {
    contact: { id: invoice.contactId, name: invoice.contactName },
    issueDate: invoice.issueDate,
    serviceDateFrom: invoice.serviceDateFrom,
    serviceDateTo: invoice.serviceDateTo,
    message: invoice.message,
    readyToSend: invoice.readyToSend,
    lines: invoice.lines.map(({ id, invoiceId, lineNet, ...line }) => ({ ...line, key: id })),
  };
}

export function getCurrentValues(draft: LocalDraft): DraftValues {
  return draft.editedValues ?? draft.values;
}

export function hasUnsyncedChanges(draft: LocalDraft): boolean {
  return draft.needsSync || draft.pendingRequest !== null || draft.editedValues !== null;
}
