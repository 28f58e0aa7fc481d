import type { CalendarDate } from './dates';
import { Decimal, subtractMoney, toMoney, type Money } from './money';

/** The rates on offer, highest first, which is also the order of printing and posting. */
export const VAT_RATES = ['8.1', '3.8', '2.6', '0'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const STANDARD_VAT_RATE: VatRate = '8.1';

const VALIDITY_BY_RATE: Record<VatRate, { from: CalendarDate; to: CalendarDate | null }> = {
  '8.1': { from: '2024-01-01', to: null },
  '3.8': { from: '2024-01-01', to: null },
  '2.6': { from: '2024-01-01', to: null },
  '0': { from: '1995-01-01', to: null },
};

export function isVatRateValidOn(rate: VatRate, date: CalendarDate): boolean {
  const { from, to } = VALIDITY_BY_RATE[rate];
  return date >= from && (to === null || date <= to);
}

export interface VatRegistration {
  vatRegistered: boolean;
  /** Null means registered for as long as the books go back. */
  vatRegisteredFrom: CalendarDate | null;
}

export function isVatRegisteredOn(company: VatRegistration, date: CalendarDate): boolean {
  return company.vatRegistered && date >= (company.vatRegisteredFrom ?? date);
}

/** Splits a VAT-inclusive amount to 0.01. A null `rate` means that no VAT applies. */
export function splitGrossAmount(gross: Money, rate: VatRate | null): { net: Money; vat: Money } {
  const percent = new Decimal(rate ?? '0');
  const vat = toMoney(percent.times(gross).dividedBy(percent.plus(100)));
  return { net: subtractMoney(gross, vat), vat };
}
