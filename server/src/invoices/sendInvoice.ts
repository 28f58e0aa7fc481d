import type { Contact } from '@treuva/domain/contract/contacts';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice, InvoiceEvent } from '@treuva/domain/contract/invoices';
import { ApiError } from '@treuva/domain/errors/apiError';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { planIssue, type IssuePlan } from '@treuva/domain/invoices/issuing';
import { createSnapshot } from '@treuva/domain/invoices/snapshot';
import { deriveStatus } from '@treuva/domain/invoices/status';
import { sql, type Updateable } from 'kysely';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry, type LedgerContext } from '../books/ledger';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { RecordKey } from '../db/queries';
import { awaitSteps } from '../db/transactions';
import { queueDelivery } from '../deliveries/queueDelivery';
import { buildInvoiceSearchText } from './filters';
import { getInvoiceRow, INVOICE_COLUMNS, toTotalColumns, type InvoiceRow } from './invoiceRows';
import { listLines } from './lines';
import { rethrowAsNumberConflict, setNextInvoiceNo } from './numbering';
import { assembleInvoice } from './queries';
import type { InvoicesTable } from './tables';

type DraftUpdate = RecordKey & { draftVersion: number } & Updateable<InvoicesTable>;

const updateDraft = compileOnce(
  (db, { companyId, id, draftVersion, ...columns }: Placeholders<DraftUpdate>) =>
    db
      .updateTable('invoices')
      .set({ ...columns, sortSequence: sql`default` })
      .where(eb => eb.and({ companyId, id, version: draftVersion }))
      .where('status', '<>', 'cancelled')
      .returning(INVOICE_COLUMNS),
);

/** Throws if the invoice was edited, sent, cancelled or deleted since `draft` was read. */
async function storeIssuedInvoice(
  ledger: LedgerContext,
  draft: InvoiceRow,
  contact: Contact,
  plan: IssuePlan,
): Promise<InvoiceRow> {
  const { db, company, companyId, now, today } = ledger;
  const { id, version } = draft;
  const { number, issueDate, dueDate, reference, totals } = plan;
  const [issued] = await updateDraft(db, {
    companyId,
    id,
    draftVersion: version,
    ...toTotalColumns(totals),
    number,
    issueDate,
    dueDate,
    reference,
    status: deriveStatus({ ...draft, status: 'sent', dueDate, openAmount: totals.total }, today),
    openAmount: totals.total,
    snapshot: createSnapshot(company, contact, plan.isVatRegistered),
    searchText: buildInvoiceSearchText(number, contact.name),
    readyToSend: false,
    isConflictCopy: false,
    version: version + 1,
    sentAt: now,
  }).catch((error: unknown) => rethrowAsNumberConflict(error, plan));
  if (issued) return issued;
  assertCurrentDraft(await getInvoiceRow(ledger, id));
  throw new ApiError('version_conflict');
}

export async function sendInvoice(
  context: WriteContext,
  { id, version, delivery = 'email' }: Input<'sendInvoice'>,
): Promise<Invoice> {
  // The version is read before the lines, so storeIssuedInvoice() detects any later edit of them.
  const draft = await getInvoiceRow(context, id);
  assertCurrentDraft(draft, version);
  // The lock comes last because concurrent sends wait for it.
  const [lines, contact, ledger] = await awaitSteps([
    listLines(context, id),
    getContact(context, { id: draft.contactId }),
    lockLedger(context),
  ]);

  const { company, user, now, today } = ledger;
  const plan = planIssue({ company, contact, draft: { ...draft, lines }, delivery, today });
  const event: InvoiceEvent = {
    type: delivery === 'email' ? 'invoice_sent' : 'invoice_issued',
    details: { subject: plan.number, amount: plan.totals.total },
    createdBy: user.id,
    createdByName: user.displayName,
    createdAt: now,
  };
  const [issued, queuedDelivery] = await awaitSteps([
    storeIssuedInvoice(ledger, draft, contact, plan),
    queueDelivery(ledger, {
      invoiceId: id,
      method: delivery,
      recipient: contact.email,
      content: { kind: 'invoice' },
    }),
    postEntry(ledger, {
      date: plan.issueDate,
      sourceType: 'invoice',
      sourceId: id,
      invoiceId: id,
      postings: plan.postings,
    }),
    setNextInvoiceNo(ledger, company.nextInvoiceNo + 1),
    recordActivity(ledger, { type: event.type, invoiceId: id, ...event.details }),
  ]);
  return assembleInvoice(issued, { lines, deliveries: [queuedDelivery], history: [event] });
}
