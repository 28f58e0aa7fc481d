import type { SourceType } from '../books/postings';
import { countDaysBetween, type CalendarDate } from '../dates';
import { LEGAL_FORM_WORDS } from '../documents/supplierMatch';
import { foldText } from '../foldText';
import type { Money } from '../money';
import type { BankLine } from './line';

/** How far from the booking date an existing journal entry is looked for. */
export const MATCH_WINDOW_DAYS = 60;
const MAX_SUGGESTIONS = 10;
const MIN_NAME_WORD_LENGTH = 3;

const SCORES = { reference: 4, amount: 2, name: 1 };
const CRITERIA = ['reference', 'amount', 'name'] as const;

export interface Candidate {
  /** An existing journal entry, an invoice or an unpaid expense. */
  type: 'entry' | 'invoice' | 'expense';
  id: string;
  sourceType: SourceType;
  name: string | null;
  invoiceNumber: string | null;
  reference: string | null;
  date: CalendarDate;
  /** An invoice's open amount. If it is zero, the payment becomes customer credit. */
  amount: Money;
}

export interface Suggestion extends Candidate {
  matchedBy: (typeof CRITERIA)[number][];
}

function splitName(name: string): string[] {
  return foldText(name)
    .split(/[^a-z]+/)
    .filter(word => word.length >= MIN_NAME_WORD_LENGTH && !LEGAL_FORM_WORDS.has(word));
}

/** A card payment names the shop only in its text. */
export function listNameWords({ counterparty, text }: BankLine): string[] {
  return splitName(counterparty ?? text ?? '');
}

function toSuggestion(line: BankLine, candidate: Candidate): Suggestion {
  const { reference, invoiceNumber, amount, name } = candidate;
  const lineWords = listNameWords(line);
  const matches = {
    reference:
      (reference !== null && reference === line.reference) ||
      (invoiceNumber !== null && line.text?.includes(invoiceNumber)),
    amount: amount === line.amount,
    name: splitName(name ?? '').some(word => lineWords.includes(word)),
  };
  return { ...candidate, matchedBy: CRITERIA.filter(criterion => matches[criterion]) };
}

function calculateScore({ matchedBy }: Suggestion): number {
  return matchedBy.reduce((score, criterion) => score + SCORES[criterion], 0);
}

/** Best first. In a tie an existing entry wins, because matching it cannot post money twice. */
export function rankSuggestions(line: BankLine, candidates: readonly Candidate[]): Suggestion[] {
  const countDaysApart = ({ date }: Candidate) =>
    Math.abs(countDaysBetween(date, line.bookingDate));
  return candidates
    .map(candidate => toSuggestion(line, candidate))
    .filter(({ matchedBy }) => matchedBy.length > 0)
    .sort(
      (first, second) =>
        calculateScore(second) - calculateScore(first) ||
        Number(second.type === 'entry') - Number(first.type === 'entry') ||
        countDaysApart(first) - countDaysApart(second),
    )
    .slice(0, MAX_SUGGESTIONS);
}
