import type { KnownEntry } from '@treuva/domain/bank/identity';
import { getFirstOpenDate } from '@treuva/domain/books/journal';
import { getLaterDate } from '@treuva/domain/dates';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { sql } from 'kysely';
import type { LedgerContext } from '../books/ledger';
import type { CompanyContext } from '../context';
import { insertRows } from '../db/insertRows';
import type { LineRow } from './tables';

export function selectLineRows({ db, companyId }: CompanyContext) {
  return db.selectFrom('bankLines').where('bankLines.companyId', '=', companyId);
}

/** Takes a LedgerContext because the company's lock serializes every change to a line. */
export function getLineRow(ledger: LedgerContext, id: string): Promise<LineRow> {
  return selectLineRows(ledger)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function findLineRows(
  context: CompanyContext,
  column: 'bankEntryId' | 'sourceId',
  ids: readonly string[],
): Promise<LineRow[]> {
  return selectLineRows(context)
    .selectAll()
    .where(column, '=', sql<string>`any(${ids})`)
    .orderBy('position')
    .execute();
}

export async function updateLineRows(
  { db, companyId }: LedgerContext,
  lines: readonly LineRow[],
  columns: Partial<LineRow>,
): Promise<void> {
  await db
    .updateTable('bankLines')
    .set(columns)
    .where('companyId', '=', companyId)
    .where('id', '=', sql<string>`any(${lines.map(line => line.id)})`)
    .execute();
}

/** Inserts `lines` in place of the stored lines with the same ids. */
export async function replaceLineRows(
  { db, companyId }: LedgerContext,
  lines: readonly LineRow[],
): Promise<void> {
  await db
    .deleteFrom('bankLines')
    .where('companyId', '=', companyId)
    .where('id', '=', sql<string>`any(${lines.map(line => line.id)})`)
    .execute();
  await insertRows(db, 'bankLines', lines);
}

/** Returns a line for each detail. They inherit the ids and posting date of `previousLines`. */
export function buildLineRows(
  { company }: LedgerContext,
  entry: KnownEntry,
  previousLines: readonly LineRow[],
): LineRow[] {
  const { account, bookingDate, currency, isReversal } = entry;
  const earliestDate = previousLines
    .map(line => line.postingDate)
    .reduce(getLaterDate, bookingDate);
  return entry.details.map(
    ({ amount, direction, reference, counterparty, text, defect }, position) => ({
      id: previousLines[position]?.id ?? crypto.randomUUID(),
      companyId: company.id,
      bankEntryId: entry.id,
      position,
      account,
      bookingDate,
      postingDate: getFirstOpenDate(earliestDate, company.lockDate),
      amount,
      currency,
      direction,
      isReversal,
      reference,
      counterparty,
      text,
      status: 'review',
      reviewReason: defect,
      resolution: null,
      sourceId: null,
      invoiceId: null,
      hasDeferredDetails: false,
    }),
  );
}
