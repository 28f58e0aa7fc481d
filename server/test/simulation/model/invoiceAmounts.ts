import {
  calculateIncludedVat,
  scaleAmount,
  sumCentimes,
  toPerMille,
  VAT_RATES,
  type Centimes,
  type VatRate,
} from './centimes';
import type { Balances } from './ledger';

export interface Line {
  quantityHundredths: number;
  unitPrice: Centimes;
  discountPercent: number;
  vatRate: VatRate;
}

export interface GrossAmount {
  vatRate: VatRate;
  gross: Centimes;
}

export interface InvoiceAmounts {
  total: Centimes;
  vat: Centimes;
  grossByRate: GrossAmount[];
}

function calculateNet({ unitPrice, quantityHundredths, discountPercent }: Line): Centimes {
  return scaleAmount(unitPrice, quantityHundredths * (100 - discountPercent), 10_000);
}

export function sumLines(lines: Line[]): InvoiceAmounts {
  const grossByRate = VAT_RATES.map(vatRate => {
    const net = sumCentimes(lines.filter(line => line.vatRate === vatRate).map(calculateNet));
    const vat = 5 * scaleAmount(net, toPerMille(vatRate), 5_000);
    return { vatRate, vat, gross: net + vat };
  });
  return {
    total: 5 * scaleAmount(sumCentimes(grossByRate.map(({ gross }) => gross)), 1, 5),
    vat: sumCentimes(grossByRate.map(({ vat }) => vat)),
    grossByRate,
  };
}

export function sumGrossAmounts(grossByRate: GrossAmount[]): InvoiceAmounts {
  return {
    total: sumCentimes(grossByRate.map(({ gross }) => gross)),
    vat: sumCentimes(grossByRate.map(({ gross, vatRate }) => calculateIncludedVat(gross, vatRate))),
    grossByRate,
  };
}

export function toSaleBalances({ total, vat }: InvoiceAmounts): Balances {
  return { 1100: total, revenue: vat - total, 2200: -vat };
}

/** Splits the VAT-inclusive `amount` over the rates at which `invoice` charges something. */
export function splitOverRates(invoice: InvoiceAmounts, amount: Centimes): InvoiceAmounts {
  const hasDeduction = invoice.grossByRate.some(({ gross }) => gross < 0);
  if (amount === invoice.total && !hasDeduction) return invoice;

  const charges = invoice.grossByRate.filter(({ gross }) => gross > 0);
  const chargedTotal = sumGrossAmounts(charges).total;
  const shares = charges.map(({ vatRate, gross }) => ({
    vatRate,
    gross: scaleAmount(amount, gross, chargedTotal),
  }));
  const [largestShare] = shares.toSorted((first, second) => second.gross - first.gross);
  largestShare.gross += amount - sumGrossAmounts(shares).total;
  return sumGrossAmounts(shares);
}
