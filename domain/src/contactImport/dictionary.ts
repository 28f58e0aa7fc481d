import { foldText } from '../foldText';

export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z]+|\d+/g) ?? [];
}

/** Ignores case, accents, spaces and punctuation. */
export function toLookupKey(text: string): string {
  // Joining words can form a new "ae", "oe" or "ue", which foldText() shortens.
  return foldText(splitWords(text).join(''));
}

/** Returns a function that finds the value of a phrase. Each value lists its phrases with commas. */
export function createLookup<Value extends string>(phrasesByValue: Record<Value, string>) {
  const valuesByKey = new Map<string, Value>();
  for (const value in phrasesByValue) {
    for (const phrase of [value, ...phrasesByValue[value].split(',')]) {
      valuesByKey.set(toLookupKey(phrase), value);
    }
  }
  return (phrase: string): Value | undefined => valuesByKey.get(toLookupKey(phrase));
}
