import { Decimal as BaseDecimal } from 'decimal.js';

/** ROUND_HALF_UP rounds ties away from zero. 50 digits hold any product of accepted inputs. */
export const Decimal = BaseDecimal.clone({ precision: 50, rounding: BaseDecimal.ROUND_HALF_UP });
export type Decimal = BaseDecimal;

/** Francs with exactly two decimals, such as `291.85`. Never `-0.00`. */
export type Money = `${number}.${number}`;

/** Excludes `number`, so a binary float cannot enter a calculation. */
type DecimalValue = Decimal | string;

export const HOME_CURRENCY = 'CHF';

export const ZERO: Money = '0.00';

/** The largest amount that a QR-bill can carry. */
export const MAX_AMOUNT: Money = '999999999.99';

export function toMoney(value: DecimalValue): Money {
  // Rounding before toFixed() makes -0.004 print as 0.00 instead of -0.00.
  return new Decimal(value).toDecimalPlaces(2).toFixed(2) as Money;
}

export function roundToFiveCentimes(value: DecimalValue): Money {
  return toMoney(new Decimal(value).toNearest('0.05'));
}

export function sumMoney(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return toMoney(new Decimal(minuend).minus(subtrahend));
}

export function negateMoney(amount: Money): Money {
  return subtractMoney(ZERO, amount);
}

export function getAbsoluteMoney(amount: Money): Money {
  return toMoney(new Decimal(amount).abs());
}

export function getMinMoney(first: Money, second: Money): Money {
  return isGreaterThan(first, second) ? second : first;
}

export function isGreaterThan(first: DecimalValue, second: DecimalValue): boolean {
  return new Decimal(first).greaterThan(second);
}

export function isZero(value: DecimalValue): boolean {
  return new Decimal(value).isZero();
}

export function isPositive(value: DecimalValue): boolean {
  return isGreaterThan(value, ZERO);
}

export function isNegative(value: DecimalValue): boolean {
  return isGreaterThan(ZERO, value);
}

/**
 * Groups a decimal string as `1’234.50` and keeps its decimals. Intl is not used because its
 * Swiss locales group differently from one JavaScript engine to the next.
 */
export function formatAmount(value: string): string {
  return value.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, '’'));
}

/** Formats as `CHF 1’234.50`. */
export function formatChf(value: string): string {
  return `CHF ${formatAmount(value)}`;
}

/** Formats as `8.1%`. */
export function formatPercentage(value: string): string {
  return `${value}%`;
}
