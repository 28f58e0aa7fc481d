import { runInThisContext } from 'node:vm';
import { afterEach, expect, it } from '@jest/globals';
import { addDays } from '@treuva/domain/dates';
import { toCalendarDate, toPickerDates } from '../src/device/native/pickerDates';

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
const initialTimeZone = getTimeZone();

/** Jest gives each test file a copy of `process`, whose TZ variable has no effect. */
function setTimeZone(timeZone) {
  runInThisContext('process').env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));

it.each(['Europe/Zurich', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'returns every day of a year unchanged in %s',
  timeZone => {
    setTimeZone(timeZone);
    expect(getTimeZone()).toBe(timeZone);

    const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
    expect(dates.map(value => toCalendarDate(toPickerDates({ value }).value))).toEqual(dates);
  },
);

it.each([
  ['2027-01-05', '2027-02-01'],
  ['2027-03-05', '2027-02-28'],
])('clamps %s to the limit %s', (value, expected) => {
  const dates = toPickerDates({ value, minDate: '2027-02-01', maxDate: '2027-02-28' });
  expect(toCalendarDate(dates.value)).toBe(expected);
});

it('drops limits that allow no date', () => {
  const dates = toPickerDates({
    value: '2027-01-05',
    minDate: '2027-02-01',
    maxDate: '2027-01-31',
  });
  expect(dates).toEqual({ value: new Date(2027, 0, 5, 12) });
});
