import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateBalances } from '../books/postings';
import { COMPANY_DEFAULTS } from '../companyDefaults';
import { Decimal, sumMoney } from '../money';
import { VAT_RATES } from '../vatRates';
import { cases } from './fixtures/invoice-cases.json';
import { planIssue } from './issuing';
import { calculateLineNet, calculateTotals } from './totals';

const COMPANY = {
  ...COMPANY_DEFAULTS,
  vatRegistered: true,
  vatNumber: 'CHE-123.456.788',
  iban: 'CH9300762011623852957',
  address: { street: 'Bahnhofstrasse', zip: '8001', city: 'Zürich', country: 'CH' },
};
const LINE = { quantity: '1', unitPrice: '100.00', discountPct: '0', vatRate: '8.1' };

function planWith({ company = {}, lines = [LINE], issueDate = null, email = 'a@example.test' }) {
  return planIssue({
    company: { ...COMPANY, ...company },
    contact: { email, paymentTermDays: 30 },
    draft: { issueDate, lines },
    delivery: 'email',
    today: '2027-01-07',
  });
}

function expectError(options, code) {
  expect(() => planWith(options)).toThrow(expect.objectContaining({ code }));
}

describe.each(cases)('invoice case $id', ({ input, expected }) => {
  const { lineNets, sendRefusal, postings, balances, ...totals } = expected;
  const options = { company: { vatRegistered: input.vatRegistered }, lines: input.lines };

  it('calculates line nets and totals', () => {
    expect(input.lines.map(calculateLineNet)).toEqual(lineNets);
    expect(calculateTotals(input.lines, input.vatRegistered)).toEqual(totals);
  });

  if (sendRefusal) {
    it(`is rejected with ${sendRefusal}`, () => expectError(options, sendRefusal));
  } else {
    it('creates the expected postings', () => {
      const plan = planWith(options);
      expect(plan.postings).toEqual(postings);
      expect(calculateBalances(plan.postings)).toEqual(balances);
    });
  }
});

describe('planIssue', () => {
  it('checks the e-mail address before anything else', () => {
    expectError({ email: null, lines: [], company: { iban: null } }, 'contact_has_no_email');
  });

  it.each([
    ['no_lines', { lines: [] }],
    ['issue_date_in_future', { issueDate: '2027-01-08' }],
    ['vat_rate_not_valid', { issueDate: '2023-12-31' }],
    ['vat_number_missing', { company: { vatNumber: null } }],
    ['iban_missing', { company: { iban: null } }],
    ['company_address_incomplete', { company: { address: { ...COMPANY.address, zip: '' } } }],
  ])('throws %s', (code, options) => expectError(options, code));

  it('charges no VAT before the registration date', () => {
    expect(planWith({ company: { vatRegisteredFrom: '2027-02-01' } }).totals.total).toBe('100.00');
  });

  it('pairs an ordinary IBAN with a creditor reference', () => {
    expect(planWith({}).reference).toBe('RF84RE00001');
  });

  it('pairs a QR-IBAN with a QR reference', () => {
    const company = { qrIban: 'CH4431999123000889012', nextInvoiceNo: 42 };
    expect(planWith({ company }).reference).toBe('000000000000000000000000420');
  });

  it('needs no IBAN for a total of zero', () => {
    const plan = planWith({ company: { iban: null }, lines: [{ ...LINE, discountPct: '100' }] });
    expect(plan.reference).toBeNull();
  });

  it('debits receivables with the total, a multiple of 0.05, for any lines', () => {
    const createDecimal = (max, divisor) =>
      fc.integer({ min: 1, max }).map(value => new Decimal(value).dividedBy(divisor).toFixed());
    const line = fc.record({
      quantity: createDecimal(1_000_000, 1000),
      unitPrice: createDecimal(100_000_000, 10_000),
      discountPct: createDecimal(10_000, 100),
      vatRate: fc.constantFrom(...VAT_RATES),
    });
    const property = fc.property(fc.array(line, { minLength: 1, maxLength: 12 }), lines => {
      const { totals, postings } = planWith({ lines });
      expect(calculateBalances(postings)['1100'] ?? '0.00').toBe(totals.total);
      expect(totals.total).toMatch(/[05]$/);
      expect(sumMoney([totals.subtotal, totals.vatTotal, totals.roundingDifference])).toBe(
        totals.total,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
