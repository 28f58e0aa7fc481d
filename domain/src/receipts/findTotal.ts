import { Decimal, isGreaterThan, isPositive, subtractMoney, ZERO, type Money } from '../money';
import { hasNegativeAmount } from './amounts';
import { scoreSignals, selectBest, type Candidate } from './candidates';
import type { LineKind } from './lineKinds';
import type { ReceiptLine } from './receiptLines';
import type { Finding } from './suggestion';
import {
  findLargest,
  isCalculatedFrom,
  listAmounts,
  listNetPlusTaxAmounts,
  sumVatTable,
} from './totalChecks';

interface TotalFinding extends Finding<Money> {
  /** The currency printed beside the total, if any. */
  currency: string | null;
}

interface TotalCandidate extends Candidate<Money> {
  /** Missing if the value is not printed but calculated. */
  line?: ReceiptLine;
}

const SCORE_BY_KIND: Partial<Record<LineKind, number>> = {
  grandTotal: 6,
  total: 5,
  amount: 2.5,
  payment: 2,
  subtotal: 1,
};

const SIGNAL_WEIGHTS = {
  isPaid: 3,
  isCalculated: 2,
  isNetPlusTax: 1.5,
  isRepeated: 1,
  isLargestTotal: 0.5,
  isConverted: -4,
  isFractionOfTotal: -3,
};

const VAT_TABLE_SCORE = 2.5;
const MIN_CONFIDENT_SCORE = 5;
const MIN_CONFIDENT_LEAD = 1;
/** How many lines above a total can hold its subtotal, VAT, discount or rounding. */
const CALCULATION_LINE_COUNT = 4;
/** A ticket prints its price without a label. In a longer text such an amount is not a total. */
const MAX_TICKET_CHARACTERS = 700;

function listCandidates(lines: ReceiptLine[], mainCurrency: string | null): TotalCandidate[] {
  const change = listAmounts(lines, 'change').at(-1) ?? ZERO;
  const paidAmounts = listAmounts(lines, 'payment').map(amount => subtractMoney(amount, change));
  const largestTotal = findLargest(listAmounts(lines, 'total', 'grandTotal'));
  const vatTableTotal = sumVatTable(lines);
  const grossAmounts = [vatTableTotal, ...listNetPlusTaxAmounts(lines)];
  const isTicket = lines.map(line => line.text).join('').length <= MAX_TICKET_CHARACTERS;

  const printedCandidates = lines.flatMap((line, index) => {
    const isTicketPrice = isTicket && line.kind === 'other' && line.currency !== null;
    const value = subtractMoney(findLargest(line.amounts), line.kind === 'payment' ? change : ZERO);
    const isNetPlusTax = grossAmounts.includes(value);
    const kindScore = SCORE_BY_KIND[line.kind] ?? 0;
    const isCandidate = kindScore > 0 || isTicketPrice || isNetPlusTax;
    if (!isCandidate) return [];

    const signalScore = scoreSignals(SIGNAL_WEIGHTS, {
      isPaid: line.kind !== 'payment' && paidAmounts.includes(value),
      isCalculated: isCalculatedFrom(lines.slice(0, index).slice(-CALCULATION_LINE_COUNT), value),
      isNetPlusTax,
      isRepeated: lines.some(other => other !== line && other.amounts.includes(value)),
      isLargestTotal: value === largestTotal,
      isConverted: line.currency !== null && line.currency !== mainCurrency,
      isFractionOfTotal: isGreaterThan(largestTotal, new Decimal(value).times(4)),
    });
    return [{ value, score: kindScore + signalScore, line }];
  });
  const candidates = [...printedCandidates, { value: vatTableTotal, score: VAT_TABLE_SCORE }];
  return candidates.filter(({ value }) => isPositive(value));
}

/** Scores the labelled amounts of each reading by their label and by what confirms them. */
export function findTotal(
  readings: ReceiptLine[][],
  mainCurrency: string | null,
): TotalFinding | null {
  // Each further reading is less accurate, and loses one point.
  const candidates = readings.flatMap((lines, readingIndex) =>
    listCandidates(lines, mainCurrency).map(candidate => ({
      ...candidate,
      score: candidate.score - readingIndex,
    })),
  );
  const bestCandidate = selectBest(candidates);
  if (!bestCandidate) return null;

  const isContested = candidates.some(
    ({ value, score }) =>
      value !== bestCandidate.value && bestCandidate.score - score < MIN_CONFIDENT_LEAD,
  );
  return {
    value: bestCandidate.value,
    currency: bestCandidate.line?.currency ?? null,
    isDoubtful:
      bestCandidate.score < MIN_CONFIDENT_SCORE ||
      isContested ||
      hasNegativeAmount(bestCandidate.line?.text ?? ''),
  };
}
