import type { Size } from '../greyImage';
import type { Point } from './points';
import { sumBy } from './statistics';

/** For each pixel in row-major order, the probability that it belongs to text. */
interface ProbabilityMap extends Size {
  probabilities: Float32Array;
}

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_REGION_PIXELS = 12;

/** Returns the pixel indexes connected to `startIndex` and clears them in `mask`. */
function extractComponent(mask: Uint8Array, width: number, startIndex: number): number[] {
  const indexes: number[] = [];
  function visitPixel(index: number) {
    if (!mask[index]) return;
    mask[index] = 0;
    indexes.push(index);
  }

  visitPixel(startIndex);
  // A breadth-first search: the loop also iterates over the indexes that it appends.
  for (const index of indexes) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return indexes;
}

/** Returns the pixel centers of each connected region that is probably text. */
export function findTextRegions({ probabilities, width }: ProbabilityMap): Point[][] {
  const mask = new Uint8Array(probabilities.map(value => Number(value > MIN_PIXEL_PROBABILITY)));
  const regions: Point[][] = [];
  for (let start = mask.indexOf(1); start !== -1; start = mask.indexOf(1, start)) {
    const indexes = extractComponent(mask, width, start);
    const meanProbability = sumBy(indexes, index => probabilities[index] ?? 0) / indexes.length;
    if (indexes.length < MIN_REGION_PIXELS || meanProbability < MIN_MEAN_PROBABILITY) continue;
    regions.push(
      indexes.map(index => ({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 })),
    );
  }
  return regions;
}
