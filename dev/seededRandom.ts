import { hash } from 'node:crypto';

/** A reproducible random source: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: string | number) {
  let drawCount = 0;

  /** Both bounds are included. */
  function drawInteger(min: number, max: number): number {
    const fraction = hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
    return min + Math.floor(fraction * (max - min + 1));
  }

  function drawElement<Element>(elements: readonly Element[]): Element {
    const element = elements[drawInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }

  return { drawInteger, drawElement };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
