import { foldText } from '../foldText';
import { truncateCodePoints } from '../textLength';

/** A range of UTF-16 offsets. `end` is excluded. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** Folded letters, digits and dots. It is never empty and holds no LIKE wildcard. */
  word: string;
}

/** Longer words are truncated, which keeps them within PostgreSQL's limit for an index key. */
const MAX_WORD_LENGTH = 80;

const LETTERS = /\p{L}[\p{L}\p{M}]*/u;
/** 1'234.50, 1 234.50, 1.234,50 and 1,234.50. Only an apostrophe groups without decimals too. */
const GROUPED_AMOUNT =
  /\d{1,3}(?:['’‘`´]\d{3})+(?:[.,]\d+)?|(?<!\p{L})\d{1,3}(?:[ \u00a0\u202f.,]\d{3})+[.,]\d\d(?!\.?\d)/u;
/** 42, 291.85, 291,85 and 07.01.2027. */
const NUMBER = /\d+(?:[.,]\d+)*/u;
const TOKEN = new RegExp(
  [LETTERS, GROUPED_AMOUNT, NUMBER].map(part => part.source).join('|'),
  'gu',
);
const WHOLE_GROUPED_AMOUNT = new RegExp(`^(?:${GROUPED_AMOUNT.source})$`, 'u');

/** Second readings of ambiguous text. They are indexed, but a query is not split by them. */
const ALTERNATIVE_TOKENS = [
  // The price in "2 150.00", where 2 may be a quantity.
  /(?<=\d[ \u00a0\u202f])\d{3}(?:[.,]\d+)?/gu,
  // The year of a date.
  /(?<=\d\.\d\d?\.)\d{4}/gu,
  // A word with one letter misread as a digit, such as "Pap1er".
  /(?<![\p{L}\d])(?=[\p{L}\d]{5})\p{L}*\d\p{L}*(?![\p{L}\d])/gu,
];

function normalizeNumber(text: string): string {
  const ungrouped = WHOLE_GROUPED_AMOUNT.test(text)
    ? text.replace(/[^\d.,]|[.,](?=\d{3}[.,])/g, '')
    : text;
  return ungrouped.replace(/,/g, '.');
}

export function normalizeWord(text: string): string {
  const word = /\p{L}/u.test(text)
    ? foldText(text).replace(/[^\p{L}\d]/gu, '')
    : normalizeNumber(text);
  return truncateCodePoints(word, MAX_WORD_LENGTH);
}

function matchTokens(text: string, pattern: RegExp): Token[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    word: normalizeWord(match),
    start: index,
    end: index + match.length,
  })).filter(({ word }) => word !== '');
}

/** Returns every token under which `text` can be found, ordered by offset. Tokens can overlap. */
export function tokenizeText(text: string): Token[] {
  return [TOKEN, ...ALTERNATIVE_TOKENS]
    .flatMap(pattern => matchTokens(text, pattern))
    .sort((first, second) => first.start - second.start);
}

/** Returns the normalized words of `text` in order, without alternative readings. */
export function splitWords(text: string): string[] {
  return matchTokens(text, TOKEN).map(({ word }) => word);
}
