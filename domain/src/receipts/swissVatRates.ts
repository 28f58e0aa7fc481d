import { VAT_RATES } from '../vatRates';

/** Includes the rates that applied before 2024, which older documents show. */
const SWISS_VAT_RATES = [...VAT_RATES, '8', '7.7', '3.7', '2.5'] as const;
export type SwissVatRate = (typeof SWISS_VAT_RATES)[number];

/** Accepts any spelling of the number, such as `8,10`. */
export function parseSwissVatRate(text: string): SwissVatRate | null {
  const percent = Number.parseFloat(text.replace(',', '.'));
  return SWISS_VAT_RATES.find(rate => Number(rate) === percent) ?? null;
}
