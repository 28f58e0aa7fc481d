import { splitWords } from './tokenize';

export interface WordPattern {
  text: string;
  position: 'anywhere' | 'start' | 'whole';
}

/** One word of a query. A document must have a word that matches one of `patterns`. */
export interface QueryTerm {
  word: string;
  patterns: WordPattern[];
}

const MIN_INFIX_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 5;
const MISSPELLING_CHARACTERS = Array.from('abcdefghijklmnopqrstuvwxyz0123456789');

function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function createPatterns(word: string): WordPattern[] {
  if (isNumber(word) || word.length < MIN_INFIX_LENGTH) return [{ text: word, position: 'start' }];
  // Folding drops an e after a, o or u, so Büroeinrichtung is indexed as "buroinrichtung".
  const spellings = word.startsWith('e')
    ? [word, ...['a', 'o', 'u'].map(vowel => word.replace(/^e+/, vowel))]
    : [word];
  return spellings.map(text => ({ text, position: 'anywhere' }));
}

export function parseQuery(query: string): QueryTerm[] {
  return Array.from(new Set(splitWords(query)), word => ({ word, patterns: createPatterns(word) }));
}

export function matchesPattern(word: string, { text, position }: WordPattern): boolean {
  if (position === 'whole') return word === text;
  return position === 'start' ? word.startsWith(text) : word.includes(text);
}

/** Returns the spellings that are one typing or OCR error away and do not match `term` already. */
export function listMisspellings({ word, patterns }: QueryTerm): string[] {
  if (isNumber(word) || word.length < MIN_MISSPELLING_LENGTH) return [];
  const characters = Array.from(word);
  const misspellings = [...characters, ''].flatMap((current, index) => {
    const head = characters.slice(0, index).join('');
    const tail = characters.slice(index + 1).join('');
    const rest = current + tail;
    return [
      tail,
      rest.replace(/^(.)(.)/u, '$2$1'),
      rest.replace(/^m/, 'rn'),
      rest.replace(/^rn/, 'm'),
      ...MISSPELLING_CHARACTERS.flatMap(character => [character + tail, character + rest]),
    ].map(ending => head + ending);
  });
  return [...new Set(misspellings)].filter(
    misspelling => !patterns.some(pattern => matchesPattern(misspelling, pattern)),
  );
}
