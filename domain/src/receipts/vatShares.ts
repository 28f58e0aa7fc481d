import {
  Decimal,
  getAbsoluteMoney,
  isGreaterThan,
  isPositive,
  subtractMoney,
  sumMoney,
  toMoney,
  type Money,
} from '../money';
import type { VatShare } from './suggestion';
import type { SwissVatRate } from './swissVatRates';

/** Suppliers round VAT and totals to 0.05. */
const ROUNDING_TOLERANCE: Money = '0.05';

export function isWithinRounding(first: Money, second: Money): boolean {
  return !isGreaterThan(getAbsoluteMoney(subtractMoney(first, second)), ROUNDING_TOLERANCE);
}

export function addVat(net: Money, rate: SwissVatRate): Money {
  return toMoney(new Decimal(rate).plus(100).times(net).dividedBy(100));
}

/**
 * Returns `shares` with the rounding difference to `total` added to the first one, or an empty
 * list if they do not account for `total`.
 */
export function reconcileVatShares(shares: VatShare[], total: Money): VatShare[] {
  const [first, ...others] = shares.filter(share => isPositive(share.gross));
  if (!first) return [];
  const gross = subtractMoney(total, sumMoney(others.map(share => share.gross)));
  const isReconciled = isPositive(gross) && isWithinRounding(gross, first.gross);
  return isReconciled ? [{ ...first, gross }, ...others] : [];
}
