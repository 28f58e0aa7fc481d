import type { Invoice, InvoiceEvent } from '@treuva/domain/contract/invoices';
import type { CompanyContext } from '../context';
import { listDeliveries } from '../deliveries/queries';
import { listPayments } from '../payments/queries';
import { listReminders } from '../reminders/queries';
import { getInvoiceRow, type InvoiceRow } from './invoiceRows';
import { listLines } from './lines';

type RelatedRecords = Pick<Invoice, 'lines' | 'payments' | 'reminders' | 'deliveries' | 'history'>;

function listEvents({ db, companyId }: CompanyContext, invoiceId: string): Promise<InvoiceEvent[]> {
  return db
    .selectFrom('activities')
    .innerJoin('users', 'users.id', 'activities.createdBy')
    .select([
      'type',
      'details',
      'createdBy',
      'displayName as createdByName',
      'activities.createdAt',
    ])
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('sequence')
    .execute();
}

/** Drafts stay out of the append-only activity log, so the first event comes from `row`. */
export function assembleInvoice(row: InvoiceRow, related: Partial<RelatedRecords>): Invoice {
  const { createdAt, createdByName, ...invoice } = row;
  const { lines = [], payments = [], reminders = [], deliveries = [], history = [] } = related;
  const creation: InvoiceEvent = {
    type: 'invoice_created',
    details: {},
    createdBy: row.createdBy,
    createdByName,
    createdAt,
  };
  const events = row.isCarriedOver ? history : [creation, ...history];
  return { ...invoice, lines, payments, reminders, deliveries, history: events };
}

export async function getInvoice(
  context: CompanyContext,
  { id }: { id: string },
): Promise<Invoice> {
  const row = await getInvoiceRow(context, id);
  const lines = await listLines(context, id);
  if (row.status === 'draft') return assembleInvoice(row, { lines });
  return assembleInvoice(row, {
    lines,
    payments: await listPayments(context, id),
    reminders: row.reminderLevel > 0 ? await listReminders(context, id) : [],
    deliveries: await listDeliveries(context, id),
    history: await listEvents(context, id),
  });
}
