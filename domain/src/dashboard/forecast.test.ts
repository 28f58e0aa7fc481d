import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../dates';
import { sumMoney } from '../money';
import { calculateChangePercent } from './figures';
import { cases } from './fixtures/forecast-cases.json';
import { calculateForecast, explainForecast, findFirstForecastMonth } from './forecast';

const WORKED_EXAMPLE = { ...cases[0].input, signUpMonth: '2026-10' };

it.each(cases)('calculates the forecast case $id', ({ input, expected }) => {
  expect(calculateForecast({ ...input, signUpMonth: '2026-10' }, input.openInvoices)).toEqual(
    expected,
  );
});

it('does not start the books with an expense from before sign-up', () => {
  const actuals = {
    '2026-03': { revenue: '0.00', expenses: '45.00' },
    '2026-12': { revenue: '900.00', expenses: '0.00' },
  };
  expect(findFirstForecastMonth({ actuals, signUpMonth: '2027-01' })).toBe('2027-03');
});

it('reports deviations only for months that had three months before them', () => {
  expect(explainForecast({ ...WORKED_EXAMPLE, today: '2027-02-10' }).deviations).toEqual([
    { month: '2027-01', revenue: '33600.00', expenses: '32383.50' },
  ]);
});

it('assigns every open amount to exactly one due period', () => {
  const openInvoice = fc.record({
    dueDate: fc.integer({ min: -40, max: 160 }).map(days => addDays(WORKED_EXAMPLE.today, days)),
    openAmount: fc.integer({ min: 1, max: 99_999 }).map(francs => `${francs}.05`),
  });
  const property = fc.property(fc.array(openInvoice), openInvoices => {
    const { months, overdue, dueRestOfThisMonth, dueLater, openReceivables } = calculateForecast(
      WORKED_EXAMPLE,
      openInvoices,
    );
    const parts = [
      overdue,
      dueRestOfThisMonth,
      ...months.map(month => month.receivablesDue),
      dueLater,
    ];
    expect(sumMoney(parts)).toBe(openReceivables);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

it.each([
  ['112.40', '100.00', '12'],
  ['-50.00', '-100.00', '50'],
  ['99.90', '100.00', '0'],
  ['100.00', '0.00', null],
])('gives the change to %s from %s as %s percent', (current, previous, expected) => {
  expect(calculateChangePercent(current, previous)).toBe(expected);
});
