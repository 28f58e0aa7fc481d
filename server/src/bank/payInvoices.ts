import { matchInvoices, type ReferencedInvoice } from '@treuva/domain/bank/matching';
import type { Money } from '@treuva/domain/money';
import { sql } from 'kysely';
import type { LedgerContext } from '../books/ledger';
import { recordPayments, type NewPayment } from '../payments/recordPayments';
import type { LineRow } from './tables';

const typedAmounts = sql<Money[]>`array(
  select amount::text from payments
  where invoice_id = invoices.id and company_id = invoices.company_id
    and method = 'bank' and reversed_at is null
    and not exists (select from bank_lines where source_id = payments.id)
)`.as('typedAmounts');

function findReferencedInvoices(
  { db, companyId }: LedgerContext,
  lines: readonly LineRow[],
): Promise<ReferencedInvoice[]> {
  const references = lines.flatMap(line => line.reference ?? []);
  return db
    .selectFrom('invoices')
    .select(['id', 'reference', 'openAmount', typedAmounts])
    .where('companyId', '=', companyId)
    .where('reference', '=', sql<string>`any(${references})`)
    .execute();
}

export function toPaymentRequest(line: LineRow, invoiceId: string): NewPayment {
  return { invoiceId, amount: line.amount, date: line.postingDate, isOnStatement: true };
}

/** Records the payments that need no review. Returns each line, booked or with a review reason. */
export async function payInvoices(
  ledger: LedgerContext,
  newLines: readonly LineRow[],
): Promise<LineRow[]> {
  const invoices = await findReferencedInvoices(ledger, newLines);
  const lines = matchInvoices(newLines, invoices, ledger.today);
  const requests = lines.flatMap(line =>
    line.invoiceId ? { ...toPaymentRequest(line, line.invoiceId), lineId: line.id } : [],
  );
  const payments = await recordPayments(ledger, requests);
  const paymentsByLineId = new Map(requests.map(({ lineId }, index) => [lineId, payments[index]]));
  return lines.map(line => {
    const sourceId = paymentsByLineId.get(line.id)?.id;
    return sourceId ? { ...line, status: 'booked', resolution: 'invoice_payment', sourceId } : line;
  });
}
