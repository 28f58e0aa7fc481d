import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page } from '@treuva/domain/contract/pagination';
import type { VatPosting } from '@treuva/domain/contract/vat';
import { isZero } from '@treuva/domain/money';
import { JOURNAL_LIST_COLUMNS, JOURNAL_SORT_KEYS } from '../books/journalQueries';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { buildGroupCondition, getFigureAmount, listRowGroups, selectVatRows } from './vatRows';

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
