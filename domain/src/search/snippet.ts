import { foldText } from '../foldText';
import { matchesPattern, type QueryTerm, type WordPattern } from './query';
import { normalizeWord, tokenizeText, type TextRange, type Token } from './tokenize';

export interface Snippet {
  /** An excerpt of the original text on one line. */
  text: string;
  /** Ordered, disjoint ranges of `text`. */
  highlights: TextRange[];
}

const LEADING_CONTEXT_LENGTH = 30;
const TRAILING_CONTEXT_LENGTH = 90;
const ELLIPSIS = '…';

/** Maps the matched part of the folded word back to offsets in `text`. Numbers match as a whole. */
function locateMatch(text: string, token: Token, pattern: WordPattern): TextRange {
  if (pattern.text === token.word || /\d/.test(token.word)) return token;
  const foldedStart = token.word.indexOf(pattern.text);
  const findOffset = (foldedOffset: number) => {
    if (foldedOffset === token.word.length) return token.end;
    let prefix = '';
    for (const character of text.slice(token.start, token.end)) {
      if (normalizeWord(prefix + character).length > foldedOffset) break;
      prefix += character;
    }
    return token.start + prefix.length;
  };
  const range = {
    start: findOffset(foldedStart),
    end: findOffset(foldedStart + pattern.text.length),
  };
  return range.start < range.end ? range : token;
}

function findMatches(text: string, terms: QueryTerm[]): TextRange[] {
  const matches: TextRange[] = [];
  for (const token of tokenizeText(text)) {
    for (const { patterns } of terms) {
      const pattern = patterns.find(candidate => matchesPattern(token.word, candidate));
      if (pattern) matches.push(locateMatch(text, token, pattern));
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

function removeSeparators(text: string): string {
  return text.replace(/[^a-z\d]+/g, '');
}

function findFirstMatch(text: string, term: QueryTerm): TextRange | undefined {
  const substrings = term.patterns.map(pattern => removeSeparators(pattern.text));
  for (const { 0: line, index } of text.matchAll(/.+/g)) {
    // A cheap test that spares tokenizing most lines of a long document.
    const foldedLine = removeSeparators(foldText(line));
    if (!substrings.some(substring => foldedLine.includes(substring))) continue;
    const [match] = findMatches(line, [term]);
    if (match) return { start: index + match.start, end: index + match.end };
  }
  return undefined;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of ranges) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Returns the range around `match`, without the words that its limits would cut. */
function getExcerptRange(text: string, match: TextRange): TextRange {
  const start = Math.max(0, match.start - LEADING_CONTEXT_LENGTH);
  const end = Math.min(text.length, match.end + TRAILING_CONTEXT_LENGTH);
  const cutHead = start > 0 ? /^\S*\s+/.exec(text.slice(start, match.start)) : null;
  const cutTail = end < text.length ? /\s+\S*$/.exec(text.slice(match.end, end)) : null;
  return { start: start + (cutHead?.[0].length ?? 0), end: end - (cutTail?.[0].length ?? 0) };
}

function extractSnippet(text: string, anchor: TextRange, terms: QueryTerm[]): Snippet {
  const { start, end } = getExcerptRange(text, anchor);
  const excerpt =
    (start > 0 ? ELLIPSIS : '') + text.slice(start, end) + (end < text.length ? ELLIPSIS : '');
  return {
    text: excerpt.replace(/\s/g, ' '),
    highlights: mergeRanges(findMatches(excerpt, terms)),
  };
}

/** Cuts the snippet from the first of `texts` that matches the most terms, around the longest one. */
export function createSnippet(texts: string[], terms: QueryTerm[]): Snippet {
  const longestFirst = [...terms].sort((first, second) => second.word.length - first.word.length);
  let bestText: { text: string; matches: TextRange[] } = { text: '', matches: [] };
  for (const text of texts) {
    const matches = longestFirst.flatMap(term => findFirstMatch(text, term) ?? []);
    if (matches.length > bestText.matches.length) bestText = { text, matches };
    if (matches.length === terms.length) break;
  }
  return extractSnippet(bestText.text, bestText.matches[0] ?? { start: 0, end: 0 }, terms);
}
