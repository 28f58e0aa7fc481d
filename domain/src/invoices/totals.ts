import {
  Decimal,
  roundToFiveCentimes,
  subtractMoney,
  sumMoney,
  toMoney,
  type Money,
} from '../money';
import { VAT_RATES, type VatRate } from '../vatRates';

export interface LineAmounts {
  quantity: string;
  unitPrice: string;
  discountPct: string;
  vatRate: VatRate;
}

export interface VatGroup {
  rate: VatRate;
  net: Money;
  vat: Money;
}

export interface InvoiceTotals {
  /** The sum of the line nets, after discounts. */
  subtotal: Money;
  /** For display only. */
  discountTotal: Money;
  /** Highest rate first. Empty when the company is not VAT-registered. */
  vatByRate: VatGroup[];
  vatTotal: Money;
  /** total − subtotal − vatTotal, at most ±0.02. */
  roundingDifference: Money;
  total: Money;
}

export function calculateLineNet(line: Omit<LineAmounts, 'vatRate'>): Money {
  const chargedShare = new Decimal(100).minus(line.discountPct).dividedBy(100);
  return toMoney(chargedShare.times(line.quantity).times(line.unitPrice));
}

function groupVatByRate(lines: readonly { vatRate: VatRate; lineNet: Money }[]): VatGroup[] {
  const usedRates = VAT_RATES.filter(rate => lines.some(line => line.vatRate === rate));
  return usedRates.map(rate => {
    const net = sumMoney(lines.filter(line => line.vatRate === rate).map(line => line.lineNet));
    return { rate, net, vat: roundToFiveCentimes(new Decimal(net).times(rate).dividedBy(100)) };
  });
}

export function calculateTotals(
  lines: readonly LineAmounts[],
  isVatRegistered: boolean,
): InvoiceTotals {
  const nets = lines.map(line => ({ vatRate: line.vatRate, lineNet: calculateLineNet(line) }));
  const undiscounted = lines.map(line => toMoney(new Decimal(line.quantity).times(line.unitPrice)));

  const subtotal = sumMoney(nets.map(line => line.lineNet));
  const vatByRate = isVatRegistered ? groupVatByRate(nets) : [];
  const vatTotal = sumMoney(vatByRate.map(group => group.vat));
  const unroundedTotal = sumMoney([subtotal, vatTotal]);
  const total = roundToFiveCentimes(unroundedTotal);

  return {
    subtotal,
    discountTotal: subtractMoney(sumMoney(undiscounted), subtotal),
    vatByRate,
    vatTotal,
    roundingDifference: subtractMoney(total, unroundedTotal),
    total,
  };
}
