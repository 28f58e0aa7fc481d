import type { Invoice } from '@treuva/domain/contract/invoices';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { completeLine } from '@treuva/domain/invoices/lines';
import type { InvoiceLineInput } from '@treuva/domain/invoices/schemas';
import {
  calculateLineNet,
  calculateTotals,
  type InvoiceTotals,
} from '@treuva/domain/invoices/totals';
import { ZERO } from '@treuva/domain/money';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import { getInvoice } from './invoiceQueries';
import {
  deleteRecord,
  getRecord,
  upsertRecord,
  type CompanyContext,
  type Handlers,
} from './records';

const DRAFT_DEFAULTS = {
  number: null,
  status: 'draft',
  issueDate: null,
  dueDate: null,
  serviceDateFrom: null,
  serviceDateTo: null,
  message: null,
  currency: 'CHF',
  paidAmount: ZERO,
  feeTotal: ZERO,
  writtenOffAmount: ZERO,
  openAmount: ZERO,
  reminderLevel: 0,
  lastReminderDate: null,
  reference: null,
  pdfFileId: null,
  readyToSend: false,
  isConflictCopy: false,
  isCarriedOver: false,
  version: 1,
  sentAt: null,
  lines: [],
  payments: [],
  reminders: [],
  deliveries: [],
  history: [],
} satisfies Partial<Invoice>;

type DraftInput = Omit<Invoice, keyof InvoiceTotals | 'contactName' | 'lines'> & {
  lines: InvoiceLineInput[];
};

function storeDraft(
  { company, contacts, items, invoices, today }: CompanyContext,
  draft: DraftInput,
): Invoice {
  const lines = draft.lines
    .map(input => completeLine(input, [...items.values()]))
    .map(line => ({
      ...line,
      id: crypto.randomUUID(),
      invoiceId: draft.id,
      lineNet: calculateLineNet(line),
    }));
  return upsertRecord(invoices, {
    ...draft,
    ...calculateTotals(lines, isVatRegisteredOn(company, draft.issueDate ?? today)),
    contactName: getRecord(contacts, draft.contactId).name,
    lines,
  });
}

export const draftHandlers: Handlers = {
  createInvoice(context, { id = crypto.randomUUID(), ...fields }) {
    const owners = { companyId: context.company.id, createdBy: context.user.id };
    return (
      context.invoices.get(id) ??
      storeDraft(context, { ...DRAFT_DEFAULTS, ...fields, ...owners, id })
    );
  },
  updateInvoice(context, { version, ...changes }) {
    const draft = getInvoice(context, changes);
    assertCurrentDraft(draft, version);
    return storeDraft(context, { ...draft, ...changes, version: draft.version + 1 });
  },
  deleteInvoice(context, { id }) {
    assertCurrentDraft(getInvoice(context, { id }));
    return deleteRecord(context.invoices, id);
  },
};
