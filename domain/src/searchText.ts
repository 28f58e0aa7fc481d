import { foldText } from './foldText';

const MAX_TERM_COUNT = 6;
/** Fuse splits a longer pattern into chunks and accepts a match of any one of them. */
const MAX_TERM_LENGTH = 32;

/** Also drops punctuation, so that a UID or name matches however it is typed. */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(/[-.,'’"«»()/+]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT)
    .map(term => term.slice(0, MAX_TERM_LENGTH));
}

/** For filtering a list that is already loaded. An empty `query` matches every text. */
export function matchesQuery(text: string, query: string): boolean {
  return foldText(text).includes(foldText(query.trim()));
}
