import type { EngineResult } from '../pageText';

const BLANK_INDEX = 0;
/** The model also knows 6,000 Chinese characters, which it would otherwise read into smudges. */
const ALLOWED_CHARACTER = /^[\x20-\x7e\xa1-\u017f]$/;

/**
 * Creates a greedy decoder for connectionist temporal classification. `characters` lists the
 * model's classes, with the blank first. The decoder takes one probability per step and class.
 */
export function createCtcDecoder(characters: string[]) {
  const allowedIndexes = characters.flatMap((character, index) =>
    ALLOWED_CHARACTER.test(character) ? [index] : [],
  );

  function findBestIndex(step: Float32Array): number {
    return allowedIndexes.reduce(
      (bestIndex, index) => ((step[index] ?? 0) > (step[bestIndex] ?? 0) ? index : bestIndex),
      BLANK_INDEX,
    );
  }

  return function decodeCtc(probabilities: Float32Array): EngineResult {
    let text = '';
    let probabilitySum = 0;
    let previousIndex = BLANK_INDEX;
    for (let offset = 0; offset < probabilities.length; offset += characters.length) {
      const step = probabilities.subarray(offset, offset + characters.length);
      const index = findBestIndex(step);
      if (index !== BLANK_INDEX && index !== previousIndex) {
        text += characters[index];
        probabilitySum += step[index] ?? 0;
      }
      previousIndex = index;
    }
    return { text: text.trim(), confidence: text.trim() ? probabilitySum / text.length : 0 };
  };
}
