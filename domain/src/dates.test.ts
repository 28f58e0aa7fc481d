import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, addMonths, formatTimestamp, isCalendarDate, toZurichDate } from './dates';
import { getFiscalYear, getFiscalYearRange, subtractYear } from './fiscalYear';

it('takes the date in Europe/Zurich near midnight', () => {
  expect(toZurichDate(new Date('2026-12-31T23:30:00Z'))).toBe('2027-01-01');
});

it('formats a timestamp in Swiss summer time', () => {
  expect(formatTimestamp('2027-06-30T22:05:00Z')).toBe('01.07.2027, 00:05');
});

it('agrees with the time zone database around every clock change from 1996 to 2060', () => {
  const referenceFormat = new Intl.DateTimeFormat('de-CH', {
    timeZone: 'Europe/Zurich',
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const timestampArbitrary = fc
    .tuple(
      fc.integer({ min: 1996, max: 2060 }),
      fc.constantFrom('03', '10'),
      fc.integer({ min: 24, max: 31 }),
      fc.constantFrom('00:59', '01:00', '22:30'),
    )
    .map(([year, month, day, time]) => `${year}-${month}-${day}T${time}:00Z`);
  fc.assert(
    fc.property(timestampArbitrary, timestamp => {
      expect(formatTimestamp(timestamp)).toBe(referenceFormat.format(new Date(timestamp)));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('adds days across a daylight-saving change', () => {
  expect(addDays('2027-03-20', 30)).toBe('2027-04-19');
});

it('adds months across a year end', () => {
  expect(addMonths('2027-01', -3)).toBe('2026-10');
});

it.each(['2027-02-30', '2027-13-01', '07.01.2027', '0001-01-01'])('rejects the date %s', text => {
  expect(isCalendarDate(text)).toBe(false);
});

it('assigns January to the fiscal year that began in July', () => {
  const range = getFiscalYearRange(getFiscalYear('2027-01-07', 7), 7);
  expect(range).toEqual({ from: '2026-07-01', to: '2027-06-30' });
});

it('maps a leap day to the end of the previous February', () => {
  expect(subtractYear('2028-02-29')).toBe('2027-02-28');
});
