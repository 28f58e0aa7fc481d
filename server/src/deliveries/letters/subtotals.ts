import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import {
  formatAmount,
  formatChf,
  formatPercentage,
  isPositive,
  isZero,
  type Money,
} from '@treuva/domain/money';
import type { LabeledValue } from '../../pdf/letter/letter';
import type { DocumentTexts } from '../texts/documentTexts';

type LabeledAmount = [label: string, amount: Money];

export function omitZeroAmounts(rows: LabeledAmount[]): LabeledAmount[] {
  return rows.filter(([, amount]) => !isZero(amount));
}

export function formatAmounts(rows: LabeledAmount[]): LabeledValue[] {
  return rows.map(([label, amount]) => [label, formatAmount(amount)]);
}

/** Returns the rows that add up to the invoice's total. */
export function listSubtotals(invoice: InvoiceTotals, { totals }: DocumentTexts): LabeledAmount[] {
  const subtotalLabel = isPositive(invoice.discountTotal)
    ? totals.formatDiscountedSubtotal(formatChf(invoice.discountTotal))
    : totals.subtotal;
  const vatRows = invoice.vatByRate.map(({ rate, net, vat }): LabeledAmount => [
    totals.formatVat(formatPercentage(rate), formatAmount(net)),
    vat,
  ]);
  return [
    [subtotalLabel, invoice.subtotal],
    ...vatRows,
    ...omitZeroAmounts([[totals.rounding, invoice.roundingDifference]]),
  ];
}

/** A reminder fee includes VAT at the rates of its invoice. */
export function formatFeeLabel({ vatByRate }: InvoiceTotals, { totals }: DocumentTexts): string {
  const rates = vatByRate
    .filter(({ vat }) => isPositive(vat))
    .map(({ rate }) => formatPercentage(rate));
  return rates.length > 0 ? totals.formatFeesWithVat(rates.join(' / ')) : totals.fees;
}
