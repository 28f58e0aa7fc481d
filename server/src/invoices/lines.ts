import type { InvoiceLine, InvoiceLineValues } from '@treuva/domain/contract/invoices';
import { completeLine } from '@treuva/domain/invoices/lines';
import type { InvoiceLineInput } from '@treuva/domain/invoices/schemas';
import { calculateLineNet } from '@treuva/domain/invoices/totals';
import type { CompanyContext, WriteContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { insertRows } from '../db/insertRows';
import { findItemsByIds } from '../items/queries';

const selectLines = compileOnce((db, key: Placeholders<{ companyId: string; invoiceId: string }>) =>
  db
    .selectFrom('invoiceLines')
    .select(['id', 'invoiceId', 'itemId', 'variantId', 'name', 'variantName', 'description'])
    .select(['unit', 'quantity', 'unitPrice', 'discountPct', 'vatRate', 'lineNet'])
    .where(eb => eb.and(key))
    .orderBy('position'),
);

export function listLines(
  { db, companyId }: CompanyContext,
  invoiceId: string,
): Promise<InvoiceLine[]> {
  return selectLines(db, { companyId, invoiceId });
}

export async function completeLines(context: WriteContext, inputs: InvoiceLineInput[]) {
  const itemIds = inputs.flatMap(input => input.itemId ?? []);
  const items = await findItemsByIds(context, itemIds);
  return inputs.map(input => completeLine(input, items));
}

export async function insertLines(
  { db, companyId }: WriteContext,
  invoiceId: string,
  values: InvoiceLineValues[],
): Promise<InvoiceLine[]> {
  const lines = values.map(line => ({
    ...line,
    id: crypto.randomUUID(),
    invoiceId,
    lineNet: calculateLineNet(line),
  }));
  const rows = lines.map((line, position) => ({ ...line, companyId, position }));
  await insertRows(db, 'invoiceLines', rows);
  return lines;
}

export async function replaceLines(
  context: WriteContext,
  invoiceId: string,
  values: InvoiceLineValues[],
): Promise<void> {
  await context.db
    .deleteFrom('invoiceLines')
    .where(eb => eb.and({ companyId: context.companyId, invoiceId }))
    .execute();
  await insertLines(context, invoiceId, values);
}
