import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Decimal, formatChf, toMoney } from '../money';
import { moneySchema, quantitySchema, unitPriceSchema, vatRateSchema } from './decimals';

describe('moneySchema', () => {
  it.each([
    ['86,40', '86.40'],
    ["1'234.50", '1234.50'],
    ['1’234.50', '1234.50'],
    ['1 234,5', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['CHF 80.–', '80.00'],
    ['.5', '0.50'],
    ['-0', '0.00'],
  ])('reads %s as %s', (input, expected) => {
    expect(moneySchema.validateSync(input)).toBe(expected);
  });

  it.each([
    ['1,250', 'too_many_decimals'],
    ['1e400', 'invalid_number'],
    ['12 50', 'invalid_number'],
    ['NaN', 'invalid_number'],
    ['99999999999', 'too_large'],
    ['', 'required'],
  ])('rejects "%s" with %s', (input, code) => {
    expect(() => moneySchema.validateSync(input)).toThrow(code);
  });

  it('reads back every formatted amount', () => {
    const property = fc.property(fc.integer({ min: -1e11, max: 1e11 }), centimes => {
      const amount = toMoney(new Decimal(centimes).dividedBy(100));
      expect(moneySchema.validateSync(formatChf(amount))).toBe(amount);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('accepts arbitrary text only as a two-decimal amount', () => {
    const text = fc.string({ unit: fc.constantFrom(...`0123456789.,'’ -e\0😀`), maxLength: 9 });
    const property = fc.property(text, input => {
      fc.pre(moneySchema.isValidSync(input));
      expect(moneySchema.validateSync(input)).toMatch(/^(?!-0\.00)-?(0|[1-9]\d*)\.\d\d$/);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

it('keeps up to four decimals of a unit price', () => {
  expect(unitPriceSchema.validateSync('0.1235')).toBe('0.1235');
});

it('drops trailing zeros from a quantity', () => {
  expect(quantitySchema.validateSync('2.500')).toBe('2.5');
});

it('normalizes the spelling of a VAT rate', () => {
  expect(vatRateSchema.validateSync('8,10')).toBe('8.1');
});
