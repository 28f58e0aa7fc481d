import Fuse from 'fuse.js';
import { normalizeSearchText } from '../searchText';
import { isLegalFormWord } from './vocabulary';

interface NameEntry {
  index: number;
  name: string;
  /** Ignores word order and legal form. */
  key: string;
  digits: string;
}

const NEIGHBOUR_COUNT = 2;
const MAX_LENGTH_DIFFERENCE = 2;
/** Edits per character. */
const MAX_SCORE = 0.15;

function createEntry(name: string, index: number): NameEntry {
  const words = normalizeSearchText(name).split(' ');
  const key =
    words
      .filter(word => word !== '&' && !isLegalFormWord(word))
      .sort()
      .join(' ') || name;
  return { index, name, key, digits: key.replace(/\D/g, '') };
}

function areSimilar(first: NameEntry, second: NameEntry): boolean {
  const [longer, shorter] =
    first.key.length > second.key.length ? [first.key, second.key] : [second.key, first.key];
  if (first.digits !== second.digits || longer.length - shorter.length > MAX_LENGTH_DIFFERENCE)
    return false;
  const { isMatch, score } = Fuse.match(longer, shorter, {
    threshold: MAX_SCORE,
    ignoreLocation: true,
  });
  return isMatch && score <= MAX_SCORE;
}

/** Pairs each entry with its next neighbours in the order of `getSortKey`, earlier name first. */
function listNeighbourPairs(entries: NameEntry[], getSortKey: (key: string) => string) {
  const sorted = entries
    .map(entry => ({ entry, sortKey: getSortKey(entry.key) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
  return sorted.flatMap((entry, position) =>
    sorted
      .slice(position + 1, position + 1 + NEIGHBOUR_COUNT)
      .map(other =>
        entry.index < other.index
          ? { earlier: entry, later: other }
          : { earlier: other, later: entry },
      ),
  );
}

/** Drops known names that differ at both ends from every new one, so a short file sorts few. */
function listRelevantEntries(knownNames: string[], newNames: string[]): NameEntry[] {
  const entries = [...knownNames, ...newNames].map(createEntry);
  const newKeys = entries.slice(knownNames.length).map(({ key }) => key);
  const firstCharacters = new Set(newKeys.map(key => key.at(0)));
  const lastCharacters = new Set(newKeys.map(key => key.at(-1)));
  return entries.filter(
    ({ key }) => firstCharacters.has(key.at(0)) || lastCharacters.has(key.at(-1)),
  );
}

/**
 * Returns, for each of `newNames`, a similar known or earlier name. Comparing every pair is
 * quadratic, so a name meets only its neighbours in sorted order. A second pass sorts by the
 * reversed name, for a typo near the start.
 */
export function findSimilarNames(knownNames: string[], newNames: string[]): (string | null)[] {
  const similarNameByIndex = new Map<number, string>();
  const firstEntryByKey = new Map<string, NameEntry>();
  for (const entry of listRelevantEntries(knownNames, newNames)) {
    const firstEntry = firstEntryByKey.get(entry.key);
    if (firstEntry) similarNameByIndex.set(entry.index, firstEntry.name);
    else firstEntryByKey.set(entry.key, entry);
  }

  const entries = [...firstEntryByKey.values()];
  const pairs = [
    ...listNeighbourPairs(entries, key => key),
    ...listNeighbourPairs(entries, key => [...key].reverse().join('')),
  ];
  for (const { earlier, later } of pairs) {
    const needsHint = later.index >= knownNames.length && !similarNameByIndex.has(later.index);
    if (needsHint && areSimilar(earlier, later)) similarNameByIndex.set(later.index, earlier.name);
  }
  return newNames.map((_, index) => similarNameByIndex.get(knownNames.length + index) ?? null);
}
