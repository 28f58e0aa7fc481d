import { matchesPattern, type QueryTerm, type WordPattern } from './query';
import { normalizeWord, tokenizeText, type TextRange, type Token } from './tokenize';

export interface Snippet {
  /** An excerpt of the original text on one line. */
  text: string;
  /** Ordered, disjoint ranges of `text`. */
  highlights: TextRange[];
}

interface Match extends TextRange {
  term: QueryTerm;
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

function findMatches(text: string, terms: QueryTerm[]): Match[] {
  const matches: Match[] = [];
  for (const token of tokenizeText(text)) {
    for (const term of terms) {
      const pattern = term.patterns.find(candidate => matchesPattern(token.word, candidate));
      if (pattern) matches.push({ ...locateMatch(text, token, pattern), term });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

function countTerms(matches: Match[]): number {
  return new Set(matches.map(({ term }) => term)).size;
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

function cutSnippet(text: string, matches: Match[]): Snippet {
  // The longest query word is usually the most telling one.
  const [anchor] = [...matches].sort((a, b) => b.term.word.length - a.term.word.length);
  const { start, end } = getExcerptRange(text, anchor ?? { start: 0, end: 0 });
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < text.length ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end).replace(/\s/g, ' ') + suffix,
    highlights: mergeRanges(matches.filter(match => match.start >= start && match.end <= end)).map(
      range => ({ start: range.start + shift, end: range.end + shift }),
    ),
  };
}

/** Cuts the snippet from the first of `texts` that matches the most terms. */
export function createSnippet(texts: string[], terms: QueryTerm[]): Snippet {
  let best = { text: '', matches: [] as Match[] };
  for (const text of texts) {
    const matches = findMatches(text, terms);
    if (countTerms(matches) > countTerms(best.matches)) best = { text, matches };
    if (countTerms(matches) === terms.length) break;
  }
  return cutSnippet(best.text, best.matches);
}
