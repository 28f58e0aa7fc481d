import { addDays, getYear, type CalendarDate } from '../dates';
import { foldText } from '../foldText';
import { groupBy } from '../groupBy';
import { scoreSignals, selectBest, type Candidate } from './candidates';
import { createLabelPattern, toLabel } from './lineKinds';
import { findPrintedDates } from './printedDates';
import type { ReceiptLine } from './receiptLines';
import type { Finding } from './suggestion';

interface LabelledDate {
  date: CalendarDate;
  label: string;
  hasTime: boolean;
}

const DATE_LABEL = createLabelPattern(String.raw`datum|\bdat[ea]|\b(vom|den|le|du|del|il)$`);
const ISSUE_LABEL = createLabelPattern(
  '(rechnungs|beleg|kauf|ausstellungs)datum|date (de (la )?factur|d émission|of issue)',
  'data (della |di )?(fattura|emissione)|invoice date|issued',
);
const DUE_LABEL = createLabelPattern(
  'fällig|zahlbar|zahlungs(ziel|frist)|échéance|payable|payer (avant|jusqu)|scadenza|pagabile',
  String.raw`\bdue (date|on|by)|(date|payment) due\b|(pay|remit) (by|until)`,
);
const OTHER_LABEL = createLabelPattern(
  String.raw`\bbis\b|gültig|liefer|leistungs|bestell|zeitraum|geburt|anreise|umtausch`,
  'jusqu|valable|livraison|arrivée|période|valid|fino|consegna|until|expir|delivery|arrival|period',
);
const TIME_PATTERN = /\d[:h][0-5]\d/;
const PAYMENT_TERM_PATTERN =
  /(?:zahlbar|zahlung|netto|payable|paiement|pagabile|pagamento|payment|\bnet)\D{0,30}(\d{1,3}) ?(?:tage|jours|giorni|days)|(\d{1,3}) ?(?:tagen?|jours|giorni|days),? net/g;

const SIGNAL_WEIGHTS = {
  hasIssueLabel: 4,
  hasDateLabel: 2,
  hasTime: 2,
  isRepeated: 1.5,
  hasOtherLabel: -5,
};
const MAX_AGE_YEARS = 20;

/** A date that stands alone takes its label from the line above. */
export function listLabelledDates(
  lines: ReceiptLine[],
  prefersMonthFirst: boolean,
): LabelledDate[] {
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1];
    const isHeading = line.label === '' && previousLine && !/\d/.test(previousLine.text);
    return findPrintedDates(line.text, prefersMonthFirst).map(({ date, precedingText }) => ({
      date,
      label: isHeading ? previousLine.label : toLabel(precedingText),
      hasTime: TIME_PATTERN.test(line.text),
    }));
  });
}

function isDueDate({ label }: LabelledDate): boolean {
  return DUE_LABEL.test(label) && !ISSUE_LABEL.test(label);
}

/** Returns the date of the purchase or of the invoice. It is never after `today`. */
export function findIssueDate(
  dates: LabelledDate[],
  today: CalendarDate,
): Finding<CalendarDate> | null {
  const plausibleDates = dates.filter(
    entry =>
      !isDueDate(entry) &&
      entry.date <= today &&
      getYear(today) - getYear(entry.date) <= MAX_AGE_YEARS,
  );
  const entriesByDate = groupBy(plausibleDates, ({ date }) => date);

  const candidates = plausibleDates.map(({ date, label, hasTime }): Candidate<CalendarDate> => ({
    value: date,
    score: scoreSignals(SIGNAL_WEIGHTS, {
      hasIssueLabel: ISSUE_LABEL.test(label),
      hasDateLabel: DATE_LABEL.test(label),
      hasTime,
      isRepeated: entriesByDate.get(date)?.length !== 1,
      hasOtherLabel: OTHER_LABEL.test(label),
    }),
  }));
  const bestCandidate = selectBest(candidates);
  if (!bestCandidate) return null;

  const isTied = candidates.some(
    ({ value, score }) => value !== bestCandidate.value && score === bestCandidate.score,
  );
  return { value: bestCandidate.value, isDoubtful: isTied || bestCandidate.score < 0 };
}

/** Returns the printed due date, or `issueDate` plus a payment term such as `30 Tage netto`. */
export function findDueDate(
  dates: LabelledDate[],
  lines: ReceiptLine[],
  issueDate: CalendarDate | null,
): CalendarDate | null {
  const printed = dates.find(entry => isDueDate(entry) && entry.date >= (issueDate ?? entry.date));
  if (printed) return printed.date;

  const dayCounts = lines.flatMap(line =>
    [...foldText(line.text).matchAll(PAYMENT_TERM_PATTERN)].map(match =>
      Number(match[1] ?? match[2]),
    ),
  );
  // A shorter term is the one that earns a discount.
  return issueDate && dayCounts.length > 0 ? addDays(issueDate, Math.max(...dayCounts)) : null;
}
