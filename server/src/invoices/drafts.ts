import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Invoice } from '@treuva/domain/contract/invoices';
import type { CalendarDate } from '@treuva/domain/dates';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { assertServicePeriod } from '@treuva/domain/invoices/servicePeriod';
import { calculateTotals, type LineAmounts } from '@treuva/domain/invoices/totals';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import type { Insertable } from 'kysely';
import { getCompany } from '../company/queries';
import { assertPermission, type WriteContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { IS_DRAFT } from './filters';
import { getInvoiceRow, INVOICE_COLUMNS, lockInvoice, toTotalColumns } from './invoiceRows';
import { completeLines, insertLines, listLines, replaceLines } from './lines';
import { assembleInvoice, getInvoice } from './queries';
import type { InvoicesTable } from './tables';

function calculateTotalColumns(company: Company, lines: LineAmounts[], issueDate: CalendarDate) {
  return toTotalColumns(calculateTotals(lines, isVatRegisteredOn(company, issueDate)));
}

const insertDraft = compileOnce((db, draft: Placeholders<Insertable<InvoicesTable>>) =>
  db
    .insertInto('invoices')
    .values(draft)
    .onConflict(conflict => conflict.doNothing())
    .returning(INVOICE_COLUMNS),
);

export async function createInvoice(
  context: WriteContext,
  { id = crypto.randomUUID(), lines: lineInputs = [], ...fields }: Input<'createInvoice'>,
): Promise<Invoice> {
  const { db, companyId, user, now, today } = context;
  const lines = await completeLines(context, lineInputs);
  const totals = calculateTotalColumns(await getCompany(context), lines, fields.issueDate ?? today);
  const draft = { id, companyId, ...fields, ...totals, createdBy: user.id, createdAt: now };
  const [inserted] = await insertDraft(db, draft);
  // A client that lost the response retries with the same id and must not create a copy.
  if (!inserted) return getInvoice(context, { id });
  return assembleInvoice(inserted, { lines: await insertLines(context, id, lines) });
}

export async function updateInvoice(
  context: WriteContext,
  { id, version, lines: lineInputs, ...fields }: Input<'updateInvoice'>,
): Promise<Invoice> {
  const { db, companyId, today } = context;
  const stored = await lockInvoice(context, id);
  assertCurrentDraft(stored, version);
  const draft = { ...stored, ...fields };
  assertServicePeriod(draft);

  const lines = await (lineInputs ? completeLines(context, lineInputs) : listLines(context, id));
  const totals = calculateTotalColumns(await getCompany(context), lines, draft.issueDate ?? today);
  await db
    .updateTable('invoices')
    .set({ ...fields, ...totals, version: draft.version + 1 })
    .where(eb => eb.and({ companyId, id }))
    .execute();
  if (lineInputs) await replaceLines(context, id, lines);
  return getInvoice(context, { id });
}

export async function deleteInvoice(context: WriteContext, { id }: { id: string }): Promise<void> {
  const draft = await lockInvoice(context, id);
  if (draft.createdBy !== context.user.id) assertPermission(context.role, 'drafts.deleteAny');
  assertCurrentDraft(draft);
  await context.db
    .deleteFrom('invoices')
    .where(eb => eb.and({ companyId: context.companyId, id }))
    .execute();
}

export async function duplicateInvoice(
  context: WriteContext,
  { id }: { id: string },
): Promise<Invoice> {
  const { contactId, message } = await getInvoiceRow(context, id);
  return createInvoice(context, { contactId, message, lines: await listLines(context, id) });
}

/** Call after the VAT registration has changed. Versions stay, so open editors can still save. */
export async function recalculateDrafts(context: WriteContext): Promise<void> {
  const { db, companyId, today } = context;
  const company = await getCompany(context);
  const drafts = await db
    .selectFrom('invoices')
    .select(['id', 'issueDate'])
    .where('companyId', '=', companyId)
    .where(IS_DRAFT)
    .forNoKeyUpdate()
    .execute();
  for (const { id, issueDate } of drafts) {
    await db
      .updateTable('invoices')
      .set(calculateTotalColumns(company, await listLines(context, id), issueDate ?? today))
      .where(eb => eb.and({ companyId, id }))
      .execute();
  }
}
