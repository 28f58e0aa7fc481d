import type { DateRange } from '@treuva/domain/dates';
import { type Money } from '@treuva/domain/money';
import { classifyRow, type VatRow } from '@treuva/domain/vat/classifyRow';
import { getPostedAmount, type VatFigure } from '@treuva/domain/vat/figures';
import { sql, type SqlBool } from 'kysely';
import type { CompanyContext } from '../context';

const GROUP_COLUMNS = [
  'kind',
  'debitAccount',
  'creditAccount',
  'vatRate',
  'sourceType',
  'isReversal',
  'isCorrection',
  'zeroRateReason',
] as const;

export function selectVatRows({ db, companyId }: CompanyContext, { from, to }: DateRange) {
  return db
    .selectFrom('vatRows as journal')
    .where('companyId', '=', companyId)
    .where(eb => eb.between('date', from, to));
}

/** Sums the period into a few dozen rows, so that the rules in classifyRow() need no SQL twin. */
export function listRowGroups(context: CompanyContext, period: DateRange): Promise<VatRow[]> {
  return selectVatRows(context, period)
    .select(GROUP_COLUMNS)
    .select(({ fn }) => [
      fn.sum<Money>('amount').as('amount'),
      fn.sum<Money>('vatAmount').as('vatAmount'),
    ])
    .groupBy(GROUP_COLUMNS)
    .execute();
}

export function getFigureAmount(row: VatRow, figure: VatFigure): Money {
  return getPostedAmount(classifyRow(row), figure);
}

/** Matches the journal rows that are summed in any of `groups`. */
export function buildGroupCondition(groups: readonly VatRow[]) {
  const columns = sql.join(GROUP_COLUMNS.map(column => sql.ref(column)));
  const conditions = groups.map(group => {
    const values = sql.join(GROUP_COLUMNS.map(column => group[column]));
    return sql`(${columns}) is not distinct from (${values})`;
  });
  return sql<SqlBool>`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}
