/** A business date, `YYYY-MM-DD`. It has no time or zone and sorts as text. */
export type CalendarDate = `${number}-${number}-${number}`;

/** A calendar month, `YYYY-MM`. */
export type Month = `${number}-${number}`;

/** An instant in ISO 8601, in UTC. */
export type Timestamp = string;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface Clock {
  now(): Date;
}

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 86_400_000;

/** Swiss clocks change on the last Sunday of the month, at 01:00 UTC. */
function getClockChange(year: number, monthNumber: 3 | 10): Date {
  const lastDay = new Date(Date.UTC(year, monthNumber, 0, 1));
  return new Date(lastDay.getTime() - lastDay.getUTCDay() * MS_PER_DAY);
}

/** Applies the rule in force since 1996, because Hermes' Intl.DateTimeFormat is unreliable on iOS. */
function splitZurichTime(instant: Date): { date: CalendarDate; time: string } {
  const year = instant.getUTCFullYear();
  const isSummerTime = instant >= getClockChange(year, 3) && instant < getClockChange(year, 10);
  const offsetMs = (isSummerTime ? 2 : 1) * MS_PER_HOUR;
  const localTime = new Date(instant.getTime() + offsetMs).toISOString();
  return { date: localTime.slice(0, 10) as CalendarDate, time: localTime.slice(11, 16) };
}

export function toZurichDate(instant: Date): CalendarDate {
  return splitZurichTime(instant).date;
}

function fromEpochMs(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10) as CalendarDate;
}

/** `monthNumber` is 1-based. Out-of-range values carry over, as in Date.UTC(). */
export function createDate(year: number, monthNumber: number, day: number): CalendarDate {
  return fromEpochMs(Date.UTC(year, monthNumber - 1, day));
}

/** True for an existing date in the years 1900 to 2199. */
export function isCalendarDate(value: string): value is CalendarDate {
  const match = /^((?:19|20|21)\d\d)-(\d\d)-(\d\d)$/.exec(value);
  if (!match) return false;
  return createDate(Number(match[1]), Number(match[2]), Number(match[3])) === value;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochMs(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function addSeconds(instant: Timestamp, secondCount: number): Timestamp {
  return new Date(Date.parse(instant) + secondCount * 1000).toISOString();
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function isSamePeriod(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function getYear(date: CalendarDate | Month): number {
  return Number(date.slice(0, 4));
}

export function getMonthNumber(date: CalendarDate | Month): number {
  return Number(date.slice(5, 7));
}

export function toMonth(date: CalendarDate): Month {
  return date.slice(0, 7) as Month;
}

export function addMonths(month: Month, monthCount: number): Month {
  return toMonth(createDate(getYear(month), getMonthNumber(month) + monthCount, 1));
}

export function getMonthRange(month: Month): DateRange {
  const year = getYear(month);
  const monthNumber = getMonthNumber(month);
  return { from: createDate(year, monthNumber, 1), to: createDate(year, monthNumber + 1, 0) };
}

export function getPreviousMonthEnd(date: CalendarDate): CalendarDate {
  return addDays(getMonthRange(toMonth(date)).from, -1);
}

/** Formats as `07.01.2027`. */
export function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Formats as `07.01.2027, 14:05` in Europe/Zurich. */
export function formatTimestamp(instant: Timestamp): string {
  const { date, time } = splitZurichTime(new Date(instant));
  return `${formatDate(date)}, ${time}`;
}

/** Formats as `01.01.2027 – 31.12.2027`. */
export function formatPeriod({ from, to }: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to)}`;
}
