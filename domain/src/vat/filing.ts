import { ACCOUNTS } from '../books/accounts';
import { normalizePostings, type Posting } from '../books/postings';
import type { Company } from '../contract/company';
import type { VatFiling, VatReturn, VatReturnStatus } from '../contract/vat';
import { isSamePeriod, type CalendarDate, type DateRange } from '../dates';
import { ApiError } from '../errors/apiError';
import { subtractMoney, ZERO, type Money } from '../money';
import { isVatRegisteredOn } from '../vatRates';
import { VAT_FIGURES, type VatAmounts } from './figures';
import { findVatPeriodType } from './periods';

export type VatSettingsError =
  'vat_not_registered' | 'vat_method_unsupported' | 'vat_basis_unsupported';

/** Returns why no return is prepared for a period that ends on `endDate`, or null if one is. */
export function findVatSettingsError(
  company: Company,
  endDate: CalendarDate,
): VatSettingsError | null {
  if (!isVatRegisteredOn(company, endDate)) return 'vat_not_registered';
  if (company.vatMethod !== 'effective') return 'vat_method_unsupported';
  return company.vatBasis === 'invoiced' ? null : 'vat_basis_unsupported';
}

function hasChanged(current: VatAmounts, filed: VatAmounts): boolean {
  return (
    current.roundingGap !== filed.roundingGap ||
    VAT_FIGURES.some(
      figure => figure !== 'excluded' && current.figures[figure] !== filed.figures[figure],
    )
  );
}

/** `filings` are those that overlap `period`, oldest first. */
export function getVatReturnStatus(
  period: DateRange,
  { amounts, filings }: { amounts: VatAmounts; filings: readonly VatFiling[] },
  today: CalendarDate,
): VatReturnStatus {
  const lastFiling = filings.at(-1);
  if (!lastFiling) return period.to < today ? 'due' : 'running';
  if (!isSamePeriod(lastFiling, period)) return 'overlapping';
  return hasChanged(amounts, lastFiling.amounts) ? 'changed' : 'filed';
}

/** A correction repeats all figures of the period, not only the differences. */
export function isCorrectionReturn({ status, filings }: VatReturn): boolean {
  return status === 'changed' || (status === 'filed' && filings.length > 1);
}

export function assertTurnoverAssigned({ unassignedCount }: VatReturn): void {
  if (unassignedCount > 0) throw new ApiError('vat_reason_missing');
}

export function assertFileable(vatReturn: VatReturn): void {
  if (!findVatPeriodType(vatReturn)) throw new ApiError('vat_period_invalid');
  if (vatReturn.status === 'running') throw new ApiError('vat_period_running');
  if (vatReturn.status === 'overlapping') throw new ApiError('vat_period_overlaps');
  if (vatReturn.status === 'filed') throw new ApiError('vat_already_filed');
  assertTurnoverAssigned(vatReturn);
}

/** Moves the period's VAT to the settlement account, less what `settled` has already moved. */
export function createSettlementPostings(current: VatAmounts, settled?: VatAmounts): Posting[] {
  const createTransfer = (
    debitAccount: string,
    creditAccount: string,
    getAmount: (amounts: VatAmounts) => Money,
  ) => ({
    kind: 'vat_settlement' as const,
    debitAccount,
    creditAccount,
    amount: subtractMoney(getAmount(current), settled ? getAmount(settled) : ZERO),
  });
  const { vatSettlement } = ACCOUNTS;
  return normalizePostings([
    createTransfer(ACCOUNTS.vatOwed, vatSettlement, ({ figures, roundingGap }) =>
      subtractMoney(figures['399'], roundingGap),
    ),
    createTransfer(vatSettlement, ACCOUNTS.inputVatMaterials, ({ figures }) => figures['400']),
    createTransfer(vatSettlement, ACCOUNTS.inputVatOther, ({ figures }) => figures['405']),
    createTransfer(ACCOUNTS.roundingDifferences, vatSettlement, ({ roundingGap }) => roundingGap),
  ]);
}
