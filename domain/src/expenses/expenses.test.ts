import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateBalances } from '../books/postings';
import { STANDARD_CHART } from '../books/standardChart';
import { Decimal, negateMoney, toMoney } from '../money';
import { VAT_RATES } from '../vatRates';
import { EXPENSE_CATEGORIES, isPurchaseAccount } from './categories';
import { calculateInputVat, createExpensePostings } from './postings';
import { inferAccount, toExpenseValues } from './receiptValues';
import { isSameSupplier } from './suppliers';
import { resolveExpenseValues, sumGross } from './values';

const TODAY = '2027-01-07';
const COMPANY = {
  legalForm: 'AG',
  vatRegistered: true,
  vatRegisteredFrom: null,
  vatMethod: 'effective',
};

const expenseValues = fc
  .array(
    fc.record({
      gross: fc
        .integer({ min: 1, max: 999_999_999_999 })
        .map(centimes => toMoney(new Decimal(centimes).dividedBy(100))),
      vatRate: fc.constantFrom(...VAT_RATES, null),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map(amounts => resolveExpenseValues({ supplier: 'Keller AG', amounts }, TODAY));

describe('postings', () => {
  it('credit exactly the gross total', () => {
    const property = fc.property(expenseValues, values => {
      const balances = calculateBalances(createExpensePostings(values, COMPANY));
      expect(balances[1020]).toBe(negateMoney(sumGross(values.amounts)));
    });
    fc.assert(property, { seed: 28 });
  });

  it('debit exactly the input VAT that the form shows', () => {
    const property = fc.property(expenseValues, values => {
      const balances = calculateBalances(createExpensePostings(values, COMPANY));
      expect(balances[1171] ?? '0.00').toBe(calculateInputVat(values, COMPANY));
    });
    fc.assert(property, { seed: 28 });
  });
});

describe('categories', () => {
  it.each(EXPENSE_CATEGORIES)(
    '$account is a purchase account of the standard chart',
    ({ account }) => {
      expect(account in STANDARD_CHART && isPurchaseAccount(account)).toBe(true);
    },
  );

  it.each([
    ['Büromaterial Huber', '6500'],
    ['Hôtel du Lac', '6640'],
    ['Bleifrei 95', '6200'],
    ['Keller AG', null],
  ])('the text "%s" suggests account %s', (text, expected) => {
    expect(inferAccount(text)).toBe(expected);
  });
});

describe('suppliers', () => {
  it.each([
    ['Müller', 'MUELLER AG', true],
    ['Keller', 'Kellerhals AG', false],
    ['', 'Keller AG', false],
  ])('"%s" and "%s" are the same: %s', (first, second, expected) => {
    expect(
      isSameSupplier({ supplier: first, contactId: null }, { supplier: second, contactId: null }),
    ).toBe(expected);
  });
});

describe('values from a receipt', () => {
  const suggestion = {
    supplier: 'Dorfladen',
    date: '2027-01-05',
    total: '30.00',
    currency: 'CHF',
    vat: [
      { rate: '8.1', gross: '10.00' },
      { rate: '2.6', gross: '20.00' },
    ],
    dueDate: null,
    source: 'text',
  };

  it('have one amount per VAT rate', () => {
    expect(toExpenseValues(suggestion, TODAY).amounts).toEqual([
      { gross: '10.00', vatRate: '8.1' },
      { gross: '20.00', vatRate: '2.6' },
    ]);
  });

  it('claim no VAT that the receipt does not show', () => {
    expect(toExpenseValues({ ...suggestion, vat: [] }, TODAY).amounts).toEqual([
      { gross: '30.00', vatRate: null },
    ]);
  });

  it('never take a foreign total for francs', () => {
    expect(toExpenseValues({ ...suggestion, currency: 'EUR' }, TODAY)).toMatchObject({
      amounts: [],
      foreignTotal: '30.00',
    });
  });

  it('treat a QR-bill as unpaid', () => {
    expect(toExpenseValues({ ...suggestion, source: 'qr' }, TODAY).paymentMethod).toBe('unpaid');
  });
});
