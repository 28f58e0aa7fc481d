import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import type { VatPosting } from '@treuva/domain/contract/vat';
import type { DateRange } from '@treuva/domain/dates';
import { isZero, type Money } from '@treuva/domain/money';
import { classifyRow, type VatRow } from '@treuva/domain/vat/classifyRow';
import { getPostedAmount, type VatFigure } from '@treuva/domain/vat/figures';
import { sql, type SqlBool } from 'kysely';
import { JOURNAL_LIST_COLUMNS, JOURNAL_SORT_KEYS } from '../books/journalQueries';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';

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

export async function listVatPostings(
  context: CompanyContext,
  { figure, limit, cursor, ...period }: Input<'listVatPostings'>,
): Promise<Page<VatPosting>> {
  const groups = await listRowGroups(context, period);
  const query = selectVatRows(context, period)
    .select([...JOURNAL_LIST_COLUMNS, 'isReversal', 'isCorrection', 'zeroRateReason'])
    .where(buildGroupCondition(groups.filter(group => !isZero(getFigureAmount(group, figure)))));
  const order = { direction: 'desc', keys: JOURNAL_SORT_KEYS } as const;
  const { items, nextCursor } = await fetchPage(query, order, { limit, cursor });
  return {
    items: items.map(row => ({ ...row, figureAmount: getFigureAmount(row, figure) })),
    nextCursor,
  };
}
