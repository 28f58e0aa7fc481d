import type { Input } from '@treuva/domain/contract/endpoints';
import type {
  Invoice,
  InvoiceLineInput,
  InvoiceLineValues,
} from '@treuva/domain/contract/invoices';
import type { CalendarDate } from '@treuva/domain/dates';
import { assertCurrentDraft } from '@treuva/domain/invoices/drafts';
import { completeLine } from '@treuva/domain/invoices/lines';
import { calculateLineNet, calculateTotals } from '@treuva/domain/invoices/totals';
import { isVatRegisteredOn } from '@treuva/domain/vatRates';
import { getCompany } from '../company/queries';
import { assertPermission, type WriteContext } from '../context';
import { insertRows } from '../db/insertRows';
import { findItemsByIds } from '../items/queries';
import { getInvoice, lockInvoice } from './queries';

async function completeLines(context: WriteContext, inputs: InvoiceLineInput[]) {
  const itemIds = inputs.flatMap(input => input.itemId ?? []);
  const items = await findItemsByIds(context, itemIds);
  return inputs.map(input => completeLine(input, items));
}

async function calculateTotalColumns(
  context: WriteContext,
  lines: InvoiceLineValues[],
  issueDate?: CalendarDate | null,
) {
  const company = await getCompany(context);
  const totals = calculateTotals(lines, isVatRegisteredOn(company, issueDate ?? context.today));
  return { ...totals, vatByRate: JSON.stringify(totals.vatByRate) };
}

function insertLines(
  { db, companyId }: WriteContext,
  invoiceId: string,
  lines: InvoiceLineValues[],
) {
  const rows = lines.map((line, position) => ({
    ...line,
    id: crypto.randomUUID(),
    companyId,
    invoiceId,
    position,
    lineNet: calculateLineNet(line),
  }));
  return insertRows(db, 'invoiceLines', rows);
}

export async function createInvoice(
  context: WriteContext,
  { id = crypto.randomUUID(), lines: lineInputs = [], ...fields }: Input<'createInvoice'>,
): Promise<Invoice> {
  const { db, companyId, user, now } = context;
  const lines = await completeLines(context, lineInputs);
  const totals = await calculateTotalColumns(context, lines, fields.issueDate);
  const inserted = await db
    .insertInto('invoices')
    .values({ id, companyId, ...fields, ...totals, createdBy: user.id, createdAt: now })
    // A client that lost the response retries with the same id and must not create a copy.
    .onConflict(conflict => conflict.columns(['companyId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) await insertLines(context, id, lines);
  return getInvoice(context, { id });
}

export async function updateInvoice(
  context: WriteContext,
  { id, version, lines: lineInputs, ...fields }: Input<'updateInvoice'>,
): Promise<Invoice> {
  const { db, companyId } = context;
  const draft = await lockInvoice(context, id);
  assertCurrentDraft(draft, version);

  const lines = lineInputs ? await completeLines(context, lineInputs) : draft.lines;
  const { issueDate = draft.issueDate } = fields;
  const totals = await calculateTotalColumns(context, lines, issueDate);
  await db
    .updateTable('invoices')
    .set({ ...fields, ...totals, version: draft.version + 1 })
    .where(eb => eb.and({ companyId, id }))
    .execute();
  if (lineInputs) {
    await db
      .deleteFrom('invoiceLines')
      .where(eb => eb.and({ companyId, invoiceId: id }))
      .execute();
    await insertLines(context, id, lines);
  }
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
