import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createManualPostings } from '../books/manualEntries';
import { calculateBalances } from '../books/postings';
import { addDays } from '../dates';
import { negateMoney, sumMoney } from '../money';
import { VAT_RATES } from '../vatRates';
import { classifyRow } from './classifyRow';
import { calculateVatAmounts } from './figures';
import { createSettlementPostings } from './filing';
import { findVatPeriodType, getNextVatPeriod, getVatPeriod, VAT_PERIOD_TYPES } from './periods';

const POSTING_CONTEXT = {
  company: { vatRegistered: true, vatRegisteredFrom: null, vatMethod: 'effective' },
  date: '2026-10-01',
};

const rowArbitrary = fc
  .tuple(
    fc.constantFrom('3400', '3800', '4000', '6500'),
    fc.boolean(),
    fc.integer({ min: 1, max: 100_000_000 }),
    fc.constantFrom(...VAT_RATES, null),
  )
  .map(([account, isDebit, centimes, vatRate]) => ({
    debitAccount: isDebit ? account : '1020',
    creditAccount: isDebit ? '1020' : account,
    amount: (centimes / 100).toFixed(2),
    vatRate,
  }));
const postingsArbitrary = fc
  .array(rowArbitrary)
  .map(rows => createManualPostings(rows, POSTING_CONTEXT));

function calculateAmounts(postings) {
  return calculateVatAmounts(postings.map(row => classifyRow({ ...row, sourceType: 'manual' })));
}

it('makes the turnover per rate add up to figure 299', () => {
  const property = fc.property(postingsArbitrary, postings => {
    const { rates, figures } = calculateAmounts(postings);
    expect(sumMoney(rates.map(({ turnover }) => turnover))).toBe(figures['299']);
  });
  fc.assert(property, { seed: 1 });
});

it('leaves only the payable tax on the VAT accounts after a filing and its correction', () => {
  const property = fc.property(postingsArbitrary, postingsArbitrary, (original, late) => {
    const filed = calculateAmounts(original);
    const corrected = calculateAmounts([...original, ...late]);
    const balances = calculateBalances([
      ...original,
      ...createSettlementPostings(filed),
      ...late,
      ...createSettlementPostings(corrected, filed),
    ]);
    expect(['1170', '1171', '2200'].filter(account => account in balances)).toEqual([]);
    expect(balances['2201'] ?? '0.00').toBe(negateMoney(corrected.payableTax));
  });
  fc.assert(property, { seed: 2 });
});

it('divides the calendar into periods without gaps', () => {
  const dateArbitrary = fc.nat(3650).map(dayCount => addDays('2024-01-01', dayCount));
  const property = fc.property(
    fc.constantFrom(...VAT_PERIOD_TYPES),
    dateArbitrary,
    (type, date) => {
      const period = getVatPeriod(type, date);
      expect(period.from <= date && date <= period.to).toBe(true);
      expect(findVatPeriodType(period)).toBe(type);
      expect(getNextVatPeriod(period).from).toBe(addDays(period.to, 1));
    },
  );
  fc.assert(property, { seed: 3 });
});
