export type Centimes = number;

export const VAT_RATES = ['8.1', '3.8', '2.6', '0'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export function formatCentimes(amount: Centimes): string {
  return (amount / 100).toFixed(2);
}

export function parseCentimes(money: string): Centimes {
  return Number(money.replace('.', ''));
}

export function sumCentimes(amounts: Centimes[]): Centimes {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Returns `amount` × `numerator` / `denominator`, rounded half away from zero. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + (product < 0n ? -divisor : divisor)) / (2n * divisor));
}

export function toPerMille(rate: VatRate): number {
  return Number(rate.replace('.', ''));
}

export function calculateIncludedVat(gross: Centimes, rate: VatRate): Centimes {
  return scaleAmount(gross, toPerMille(rate), 1000 + toPerMille(rate));
}
