import type { CalendarDate } from '@treuva/domain/dates';
import type { InvoiceState } from '@treuva/domain/invoices/changes';
import { deriveStatus, type StatusInput } from '@treuva/domain/invoices/status';
import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import { sql } from 'kysely';
import type { CompanyContext, Transactional } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { Db } from '../db/database';
import { getFirstRow, type RecordKey } from '../db/queries';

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

function buildInvoiceSelect(db: Db, key: Placeholders<RecordKey>) {
  return db
    .selectFrom('invoices')
    .select(INVOICE_COLUMNS)
    .where(eb => eb.and(key));
}

const selectInvoice = compileOnce(buildInvoiceSelect);
const selectInvoiceForUpdate = compileOnce((db, key: Placeholders<RecordKey>) =>
  buildInvoiceSelect(db, key).forNoKeyUpdate(),
);

export async function getInvoiceRow({ db, companyId, today }: CompanyContext, id: string) {
  return refreshStatus(getFirstRow(await selectInvoice(db, { companyId, id })), today);
}

/** A use case that also posts must call lockLedger() first. */
export async function lockInvoice(
  { db, companyId, today }: Transactional<CompanyContext>,
  id: string,
): Promise<InvoiceRow> {
  return refreshStatus(getFirstRow(await selectInvoiceForUpdate(db, { companyId, id })), today);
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
