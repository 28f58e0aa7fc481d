import { calculateAxis, formatAxisValue } from './chartAxis';

it('leaves room for open invoices stacked on the forecast revenue', () => {
  const month = {
    isForecast: true,
    revenue: '42600.00',
    receivablesDue: '22215.00',
    expenses: '34783.50',
    result: '7816.50',
  };
  expect(calculateAxis([month])).toEqual({ step: 20_000, stepsAbove: 4, stepsBelow: 0 });
});

it('extends below zero for a loss', () => {
  const month = { isForecast: false, revenue: '0.00', expenses: '1800.00', result: '-1800.00' };
  expect(calculateAxis([month])).toEqual({ step: 1000, stepsAbove: 2, stepsBelow: 2 });
});

it.each([
  [500, '500'],
  [-2500, '-2.5k'],
  [1_500_000, '1.5M'],
])('labels %d as %s', (value, expected) => {
  expect(formatAxisValue(value)).toBe(expected);
});
