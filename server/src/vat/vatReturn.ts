import type { VatFiling, VatReturn } from '@treuva/domain/contract/vat';
import type { DateRange } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { classifyRow } from '@treuva/domain/vat/classifyRow';
import { calculateVatAmounts } from '@treuva/domain/vat/figures';
import { findVatSettingsError, getVatReturnStatus } from '@treuva/domain/vat/filing';
import { getVatDeadline } from '@treuva/domain/vat/periods';
import { getCompany } from '../company/queries';
import { runInSnapshot, type CompanyContext } from '../context';
import { listRowGroups } from './vatRows';
import { listUnassignedSales } from './zeroRateReasons';

function listOverlappingFilings(
  { db, companyId }: CompanyContext,
  { from, to }: DateRange,
): Promise<VatFiling[]> {
  return db
    .selectFrom('vatFilings')
    .select(['id', 'periodFrom as from', 'periodTo as to'])
    .select(['amounts', 'entryId', 'filedBy', 'filedAt'])
    .where('companyId', '=', companyId)
    .where('periodFrom', '<=', to)
    .where('periodTo', '>=', from)
    .orderBy('sequence')
    .execute();
}

/** Call it in a snapshot or with the ledger locked, so that its queries agree. */
export async function calculateVatReturn(
  context: CompanyContext,
  period: DateRange,
): Promise<VatReturn> {
  const settingsError = findVatSettingsError(await getCompany(context), period.to);
  if (settingsError) throw new ApiError(settingsError);

  const groups = await listRowGroups(context, period);
  const amounts = calculateVatAmounts(groups.map(classifyRow));
  const filings = await listOverlappingFilings(context, period);
  return {
    ...getVatDeadline(period),
    ...amounts,
    status: getVatReturnStatus(period, { amounts, filings }, context.today),
    unassignedCount: (await listUnassignedSales(context, period, groups)).length,
    filings,
  };
}

export function getVatReturn(context: CompanyContext, period: DateRange): Promise<VatReturn> {
  return runInSnapshot(context, snapshot => calculateVatReturn(snapshot, period));
}
