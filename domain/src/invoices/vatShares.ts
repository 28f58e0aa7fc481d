import { ACCOUNTS } from '../books/accounts';
import { normalizePostings, type Posting, type PostingKind } from '../books/postings';
import {
  Decimal,
  isGreaterThan,
  isNegative,
  isPositive,
  subtractMoney,
  sumMoney,
  toMoney,
  ZERO,
  type Money,
} from '../money';
import { splitGrossAmount, type VatRate } from '../vatRates';
import type { InvoiceTotals, VatGroup } from './totals';

type VatBasis = Pick<InvoiceTotals, 'vatByRate' | 'roundingDifference' | 'total'>;

interface VatShare {
  rate: VatRate | null;
  net: Money;
  vat: Money;
}

/** The largest share takes the rounding remainder, so the shares add up to `amount`. */
function allocateByGross(amount: Money, groups: readonly VatGroup[]) {
  const totalGross = sumMoney(groups.flatMap(({ net, vat }) => [net, vat]));
  const shares = groups.map(({ rate, net, vat }) => ({
    rate,
    gross: toMoney(new Decimal(net).plus(vat).times(amount).dividedBy(totalGross)),
  }));
  const remainder = subtractMoney(amount, sumMoney(shares.map(share => share.gross)));
  const largest = shares.reduce((max, share) =>
    isGreaterThan(share.gross, max.gross) ? share : max,
  );
  return shares.map(share =>
    share === largest ? { ...share, gross: sumMoney([share.gross, remainder]) } : share,
  );
}

function splitOverVatRates(amount: Money, invoice: VatBasis): VatShare[] {
  if (invoice.vatByRate.length === 0) return [{ rate: null, net: amount, vat: ZERO }];
  const hasDeduction = invoice.vatByRate.some(group => isNegative(group.net));
  // The invoice's VAT was rounded to 0.05, so splitting its total to 0.01 would miss that VAT.
  if (amount === invoice.total && !hasDeduction) {
    return [...invoice.vatByRate, { rate: null, net: invoice.roundingDifference, vat: ZERO }];
  }
  // A negative share for a deducted voucher or deposit would push the other shares above `amount`.
  const chargedGroups = invoice.vatByRate.filter(group => isPositive(group.net));
  return allocateByGross(amount, chargedGroups).map(({ rate, gross }) => ({
    rate,
    ...splitGrossAmount(gross, rate),
  }));
}

/** Debits receivables with the VAT-inclusive `amount`, split over the invoice's VAT rates. */
export function createChargePostings(
  invoice: VatBasis,
  { kind, account, amount }: { kind: PostingKind; account: string; amount: Money },
): Posting[] {
  const debitAccount = ACCOUNTS.receivables;
  return normalizePostings(
    splitOverVatRates(amount, invoice).flatMap(({ rate: vatRate, net, vat }) => [
      { kind, debitAccount, creditAccount: account, amount: net, vatRate, vatAmount: vat },
      { kind: 'vat', debitAccount, creditAccount: ACCOUNTS.vatOwed, amount: vat, vatRate },
    ]),
  );
}
