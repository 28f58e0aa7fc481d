import Fuse from 'fuse.js';
import type { ContactValues } from '../contract/contacts';
import { normalizeSearchText } from '../searchText';
import { formatPersonName } from './contactValues';

const MIN_FUZZY_TERM_LENGTH = 4;
/** A score is the number of edits per character of the term, so 0 is an exact match. */
const MAX_TERM_SCORE = 0.34;
/** Lets "Meier" also find Meyer, while "Müller" does not also find Keller. */
const MAX_SCORE_ABOVE_BEST = 0.21;

export function buildContactSearchText(contact: ContactValues): string {
  const { name, email, uid, phone, address } = contact;
  const phoneDigits = phone?.replace(/\D/g, '');
  const nationalPhoneDigits = phoneDigits?.replace(/^(00)?410?/, '0');
  const parts = new Set([
    name,
    formatPersonName(contact),
    email,
    uid,
    phoneDigits,
    nationalPhoneDigits,
    address.zip,
    address.city,
  ]);
  return normalizeSearchText([...parts].join(' '));
}

function getMaxScore(term: string): number {
  // A number or e-mail address that differs by one character belongs to someone else.
  const allowsTypos = term.length >= MIN_FUZZY_TERM_LENGTH && !/[\d@]/.test(term);
  return allowsTypos ? MAX_TERM_SCORE : 0;
}

/**
 * Splits `term` into one part more than a result may have edits, so every result contains at least
 * one part intact. Beside an exact match, rankContacts() allows fewer edits.
 */
export function listRequiredParts(term: string, hasExactMatch: boolean): string[] {
  const maxScore = Math.min(getMaxScore(term), hasExactMatch ? MAX_SCORE_ABOVE_BEST : Infinity);
  const partCount = Math.floor(maxScore * term.length) + 1;
  const characters = Array.from(term);
  const getOffset = (index: number) => Math.round((index * characters.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    characters.slice(getOffset(index), getOffset(index + 1)).join(''),
  );
}

/** Maps the index of each text that matches `term` to its score. */
function scoreTerm(texts: string[], term: string): Map<number, number | undefined> {
  const fuse = new Fuse(texts, {
    threshold: getMaxScore(term),
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
  return new Map(fuse.search(term).map(({ refIndex, score }) => [refIndex, score]));
}

/** Returns the candidates that match every term, best first. Ties keep their order. */
export function rankContacts<Candidate extends ContactValues>(
  candidates: Candidate[],
  terms: string[],
): Candidate[] {
  const texts = candidates.map(buildContactSearchText);
  const scoresByTerm = terms.map(term => scoreTerm(texts, term));
  const matches = candidates
    .map((candidate, index) => ({
      candidate,
      score: scoresByTerm.reduce((sum, scores) => sum + (scores.get(index) ?? Infinity), 0),
    }))
    .filter(({ score }) => Number.isFinite(score))
    .sort((first, second) => first.score - second.score);
  const maxScore = (matches[0]?.score ?? 0) + MAX_SCORE_ABOVE_BEST;
  return matches.filter(({ score }) => score <= maxScore).map(({ candidate }) => candidate);
}
