import { assertPeriodOpen } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { DateRange } from '@treuva/domain/dates';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { isNegative, isPositive } from '@treuva/domain/money';
import type { VatRow } from '@treuva/domain/vat/classifyRow';
import { sql, type SqlBool } from 'kysely';
import { lockLedger, type LedgerContext } from '../books/ledger';
import type { CompanyContext, WriteContext } from '../context';
import { insertRows } from '../db/insertRows';
import { buildGroupCondition, getFigureAmount, listRowGroups, selectVatRows } from './vatRows';

/** A sale that nets to zero within the period, such as a cancelled invoice, needs no reason. */
export function listUnassignedSales(
  context: CompanyContext,
  period: DateRange,
  groups: readonly VatRow[],
): Promise<{ saleId: string }[]> {
  const increases = groups.filter(group => isPositive(getFigureAmount(group, 'unassigned')));
  const decreases = groups.filter(group => isNegative(getFigureAmount(group, 'unassigned')));
  const isIncrease = buildGroupCondition(increases);
  return selectVatRows(context, period)
    .select('saleId')
    .where(buildGroupCondition([...increases, ...decreases]))
    .groupBy('saleId')
    .having(sql<SqlBool>`sum(case when ${isIncrease} then amount else -amount end) <> 0`)
    .execute();
}

export async function assignZeroRateTurnover(
  context: WriteContext,
  { reason, ...period }: Input<'assignZeroRateTurnover'>,
): Promise<void> {
  const ledger = await lockLedger(context);
  const sales = await listUnassignedSales(ledger, period, await listRowGroups(ledger, period));
  const rows = sales.map(({ saleId }) => ({ companyId: ledger.companyId, saleId, reason }));
  await insertRows(ledger.db, 'zeroRateReasons', rows);
}

function selectZeroRateRows({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('vatRows')
    .where('vatRows.companyId', '=', companyId)
    .where('vatRate', '=', '0')
    .where('kind', '<>', 'expense');
}

/** A reason that a filed return relies on changes only after that period is reopened. */
async function assertReasonUnlocked(
  ledger: LedgerContext,
  { saleId, invoiceId }: { saleId: string; invoiceId: string | null },
): Promise<void> {
  const firstFiling = await selectZeroRateRows(ledger)
    .innerJoin('vatFilings', 'vatFilings.companyId', 'vatRows.companyId')
    .select('periodTo')
    .where(invoiceId ? 'invoiceId' : 'sourceId', '=', saleId)
    .where(eb => eb.between('date', eb.ref('periodFrom'), eb.ref('periodTo')))
    .orderBy('periodTo')
    .executeTakeFirst();
  if (firstFiling) assertPeriodOpen(ledger.company.lockDate, firstFiling.periodTo);
}

export async function setZeroRateReason(
  context: WriteContext,
  { entryId, reason }: Input<'setZeroRateReason'>,
): Promise<void> {
  const ledger = await lockLedger(context);
  const sale = await selectZeroRateRows(ledger)
    .select(['saleId', 'invoiceId', 'zeroRateReason'])
    .where('entryId', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (sale.zeroRateReason === reason) return;
  if (sale.zeroRateReason) await assertReasonUnlocked(ledger, sale);
  await ledger.db
    .insertInto('zeroRateReasons')
    .values({ companyId: ledger.companyId, saleId: sale.saleId, reason })
    .onConflict(conflict => conflict.columns(['companyId', 'saleId']).doUpdateSet({ reason }))
    .execute();
}
