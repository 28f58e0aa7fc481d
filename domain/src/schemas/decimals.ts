import { string } from 'yup';
import { parseDecimalInput } from '../decimalInput';
import type { FieldErrorCode } from '../errors/fieldErrors';
import { Decimal, isGreaterThan, isNegative, isPositive, type Money } from '../money';
import { VAT_RATES, type VatRate } from '../vatRates';
import { convertEmptyToNull, transformString } from './text';

interface DecimalFormat {
  maxIntegerDigits: number;
  minDecimals: number;
  maxDecimals: number;
  findRangeError?: (value: string) => FieldErrorCode | null;
}

function findDecimalError(input: string, format: DecimalFormat): FieldErrorCode | null {
  const value = parseDecimalInput(input);
  if (value === null) return 'invalid_number';
  const [integerDigits = '', fractionDigits = ''] = value.replace(/^-?0*/, '').split('.');
  if (integerDigits.length > format.maxIntegerDigits) return 'too_large';
  // Decimals count as typed, so the ambiguous amount "1,250" is rejected instead of read as 1.25.
  if (fractionDigits.length > format.maxDecimals) return 'too_many_decimals';
  return format.findRangeError?.(value) ?? null;
}

/** Invalid input is returned unchanged, for validation to report. */
function normalizeDecimal(input: string, format: DecimalFormat): string {
  const value = parseDecimalInput(input);
  if (value === null || findDecimalError(input, format)) return input;
  const decimal = new Decimal(value);
  return decimal.toFixed(Math.max(decimal.decimalPlaces(), format.minDecimals));
}

/** An empty string becomes null, which is reported as `required` unless `nullable()` is added. */
function createDecimalSchema<Value extends string>(format: DecimalFormat) {
  return string<Value>()
    .transform(convertEmptyToNull)
    .transform(transformString(input => normalizeDecimal(input, format)))
    .nonNullable('required')
    .test('decimal', (input, context) => {
      const message = typeof input === 'string' ? findDecimalError(input, format) : null;
      return message === null || context.createError({ message });
    });
}

const rejectNegative = (value: string) => (isNegative(value) ? 'must_not_be_negative' : null);

const MONEY_FORMAT = { maxIntegerDigits: 10, minDecimals: 2, maxDecimals: 2 };

export const moneySchema = createDecimalSchema<Money>(MONEY_FORMAT);

export const nonNegativeMoneySchema = createDecimalSchema<Money>({
  ...MONEY_FORMAT,
  findRangeError: rejectNegative,
});

export const positiveMoneySchema = createDecimalSchema<Money>({
  ...MONEY_FORMAT,
  findRangeError: value => (isPositive(value) ? null : 'must_be_positive'),
});

export const quantitySchema = createDecimalSchema({
  maxIntegerDigits: 9,
  minDecimals: 0,
  maxDecimals: 3,
});

export const unitPriceSchema = createDecimalSchema({ ...MONEY_FORMAT, maxDecimals: 4 });

export const percentageSchema = createDecimalSchema({
  maxIntegerDigits: 3,
  minDecimals: 0,
  maxDecimals: 2,
  findRangeError: value =>
    isNegative(value) || isGreaterThan(value, '100') ? 'invalid_percentage' : null,
});

export const vatRateSchema = percentageSchema.oneOf<VatRate>(VAT_RATES, 'invalid_choice');
