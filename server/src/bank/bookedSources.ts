import { canMatchAmounts, listBookedAmounts } from '@treuva/domain/bank/matching';
import { getSignedAmount, type DirectedAmount } from '@treuva/domain/bank/statement';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { JournalRow } from '@treuva/domain/books/journal';
import { groupBy } from '@treuva/domain/groupBy';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { findLineRows } from './lineRows';

/** Returns the rows of these sources on account 1020, in posting order, with their invoice. */
export function findBankRows({ db, companyId }: CompanyContext, sourceIds: readonly string[]) {
  return db
    .selectFrom('journalRows')
    .leftJoin('invoices', join =>
      join.onRef('invoices.id', '=', 'invoiceId').on('invoices.companyId', '=', companyId),
    )
    .selectAll('journalRows')
    .select(['invoices.number as invoiceNumber', 'invoices.customerName', 'invoices.reference'])
    .where('journalRows.companyId', '=', companyId)
    .where('sourceId', '=', sql<string>`any(${sourceIds})`)
    .where('sourceType', '!=', 'opening')
    .where(eb => eb.or({ debitAccount: ACCOUNTS.bank, creditAccount: ACCOUNTS.bank }))
    .orderBy('sequence')
    .execute();
}

export function canMatchLines(
  rows: readonly JournalRow[],
  lines: readonly DirectedAmount[],
): boolean {
  return canMatchAmounts(listBookedAmounts(rows), lines.map(getSignedAmount));
}

/** Returns the latest row of each source that books `line` in addition to its matched lines. */
export async function findMatchableRows(
  context: CompanyContext,
  line: DirectedAmount,
  sourceIds: readonly string[],
) {
  const rowsBySourceId = groupBy(await findBankRows(context, sourceIds), row => row.sourceId);
  const matchedLines = await findLineRows(context, 'sourceId', sourceIds);
  return [...rowsBySourceId].flatMap(([sourceId, rows]) => {
    const otherLines = matchedLines.filter(other => other.sourceId === sourceId);
    return canMatchLines(rows, [...otherLines, line]) ? rows.slice(-1) : [];
  });
}
