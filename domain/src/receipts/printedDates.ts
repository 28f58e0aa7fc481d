import { isCalendarDate, type CalendarDate } from '../dates';
import { foldText } from '../foldText';

interface PrintedDate {
  date: CalendarDate;
  /** The folded text between the previous date on the line, or its start, and this one. */
  precedingText: string;
}

/** Folded month names and abbreviations in German, French, Italian and English. */
const MONTH_NAMES = [
  'jan|januar|january|janv|janvier|gen|gennaio',
  'feb|februar|february|fev|fevr|fevrier|febbraio',
  'mar|mrz|marz|march|mars|marzo',
  'apr|april|avr|avril|aprile',
  'mai|may|mag|maggio',
  'jun|juni|june|juin|giu|giugno',
  'jul|juli|july|juil|juillet|lug|luglio',
  'aug|august|aou|aout|ago|agosto',
  'sep|sept|september|septembre|set|settembre',
  'okt|oct|oktober|october|octobre|ott|ottobre',
  'nov|november|novembre',
  'dez|dec|dezember|december|decembre|dic|dicembre',
];

const DAY = String.raw`(?<day>\d\d?)`;
const MONTH = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})`;
const SEPARATOR = String.raw` ?(?<separator>[./,-]) ?`;
const SAME_SEPARATOR = String.raw` ?(?:\k<separator>|[.,]) ?`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)`;
const START = String.raw`(?:(?<!\d[.,/-]?)|(?<=\d:\d\d))`;
/** OCR often joins the time to the date, as in `10.02.1814:44`. */
const END = String.raw`(?:(?![.,:/-]?\d)|(?=[,/-]?\d\d?:\d\d))`;

const DATE_PATTERNS = [
  `${START}${DAY}${SEPARATOR}${MONTH}${SAME_SEPARATOR}${YEAR}${END}`,
  String.raw`${START}(?<year>20\d\d)[./-]${MONTH}[./-]${DAY}${END}`,
  `${START}${DAY}(?:er|st|nd|rd|th)?[ ./-]{0,2}${MONTH_NAME}[ .,/'-]{0,2}${YEAR}${END}`,
  String.raw`\b${MONTH_NAME}[ .]{0,2}${DAY}(?:st|nd|rd|th)?[ ,.']{1,2}${YEAR}${END}`,
].map(source => new RegExp(source, 'g'));

function toCalendarDate(year: string, month: string, day: string): CalendarDate | null {
  const monthIndex = MONTH_NAMES.findIndex(names => names.split('|').includes(month));
  const monthNumber = monthIndex === -1 ? month : String(monthIndex + 1);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

function parseMatch(match: RegExpExecArray, prefersMonthFirst: boolean): CalendarDate | null {
  const { year = '', month = '', day = '', separator } = match.groups ?? {};
  const dayFirstDate = toCalendarDate(year, month, day);
  if (separator !== '/') return dayFirstDate;

  const monthFirstDate = toCalendarDate(year, day, month);
  return prefersMonthFirst ? (monthFirstDate ?? dayFirstDate) : (dayFirstDate ?? monthFirstDate);
}

/** Returns the dates on one line. `prefersMonthFirst` reads `03/04/2026` as 4 March. */
export function findPrintedDates(text: string, prefersMonthFirst: boolean): PrintedDate[] {
  const foldedText = foldText(text);
  const matches = DATE_PATTERNS.flatMap(pattern => [...foldedText.matchAll(pattern)]);
  const printedDates: PrintedDate[] = [];
  let previousEnd = 0;
  for (const match of matches.sort((first, second) => first.index - second.index)) {
    const date = parseMatch(match, prefersMonthFirst);
    if (!date || match.index < previousEnd) continue;
    printedDates.push({ date, precedingText: foldedText.slice(previousEnd, match.index) });
    previousEnd = match.index + match[0].length;
  }
  return printedDates;
}
