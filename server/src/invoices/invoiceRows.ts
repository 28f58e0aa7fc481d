import type { CalendarDate } from '@treuva/domain/dates';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { InvoiceState } from '@treuva/domain/invoices/changes';
import { deriveStatus, type StatusInput } from '@treuva/domain/invoices/status';
import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import { sql } from 'kysely';
import type { CompanyContext, Transactional } from '../context';

const contactName = sql<string>`coalesce(invoices.customer_name, (
  select name from contacts
  where contacts.id = invoices.contact_id and contacts.company_id = invoices.company_id
))`.as('contactName');

const createdByName = sql<string>`(
  select display_name from users where users.id = invoices.created_by
)`.as('createdByName');

const HEADER_COLUMNS = [
  'id',
  'companyId',
  'number',
  'contactId',
  contactName,
  'status',
  'issueDate',
  'dueDate',
  'currency',
  'subtotal',
  'discountTotal',
  'vatTotal',
  'roundingDifference',
  'total',
  'paidAmount',
  'feeTotal',
  'writtenOffAmount',
  'openAmount',
  'reminderLevel',
  'lastReminderDate',
  'reference',
  'pdfFileId',
  'readyToSend',
  'isConflictCopy',
  'isCarriedOver',
  'version',
  'createdBy',
  'sentAt',
] as const;

const DETAIL_COLUMNS = [
  'vatByRate',
  'serviceDateFrom',
  'serviceDateTo',
  'message',
  'createdAt',
  createdByName,
] as const;

/** For `returning()`, which spares a write the read of its response. */
export const INVOICE_COLUMNS = [...HEADER_COLUMNS, ...DETAIL_COLUMNS] as const;

export type InvoiceRow = Awaited<ReturnType<typeof getInvoiceRow>>;

/** The stored status lags until the daily job has run, so every read derives it again. */
export function refreshStatus<Row extends StatusInput>(row: Row, today: CalendarDate): Row {
  return { ...row, status: deriveStatus(row, today) };
}

/** node-postgres would send `vatByRate` as a PostgreSQL array instead of JSON. */
export function toTotalColumns(totals: InvoiceTotals) {
  return { ...totals, vatByRate: JSON.stringify(totals.vatByRate) };
}

export function selectInvoiceHeaders({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('invoices')
    .select(HEADER_COLUMNS)
    .where('invoices.companyId', '=', companyId);
}

function selectInvoice(context: CompanyContext, id: string) {
  return selectInvoiceHeaders(context).select(DETAIL_COLUMNS).where('id', '=', id);
}

export async function getInvoiceRow(context: CompanyContext, id: string) {
  const row = await selectInvoice(context, id).executeTakeFirstOrThrow(createNotFoundError);
  return refreshStatus(row, context.today);
}

/** A use case that also posts must call lockLedger() first. */
export async function lockInvoice(
  context: Transactional<CompanyContext>,
  id: string,
): Promise<InvoiceRow> {
  const row = await selectInvoice(context, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  return refreshStatus(row, context.today);
}

/** Call lockLedger() first. Unknown ids are left out of the result, which is keyed by id. */
export async function lockInvoices(
  context: Transactional<CompanyContext>,
  ids: readonly string[],
): Promise<Map<string, InvoiceState>> {
  const rows = await selectInvoiceHeaders(context)
    .select('vatByRate')
    .where('id', '=', sql<string>`any(${ids})`)
    .forNoKeyUpdate()
    .execute();
  return new Map(rows.map(row => [row.id, refreshStatus(row, context.today)]));
}
