import { createDate, getMonthNumber, getYear, type CalendarDate } from '@treuva/domain/dates';
import type { DatePickerProps } from '../device';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The picker works in the phone's time zone. No daylight-saving change moves noon to another day. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, Number(date.slice(-2)), 12);
}

export function toCalendarDate(pickedDate: Date): CalendarDate {
  return createDate(pickedDate.getFullYear(), pickedDate.getMonth() + 1, pickedDate.getDate());
}

/** Clamps `value` to the limits. Drops limits that allow no date, because the picker throws on them. */
export function toPickerDates({
  value,
  minDate,
  maxDate,
}: Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate'>): PickerDates {
  if (minDate && maxDate && minDate > maxDate) return { value: toLocalNoon(value) };

  let clampedValue = value;
  if (minDate && value < minDate) clampedValue = minDate;
  if (maxDate && value > maxDate) clampedValue = maxDate;
  return {
    value: toLocalNoon(clampedValue),
    minimumDate: minDate && toLocalNoon(minDate),
    maximumDate: maxDate && toLocalNoon(maxDate),
  };
}
