import { findPrincipalAngle, type Point } from './points';
import { averageAngles } from './statistics';
import { expandBox, fitBox, reverseBox, type TextBox } from './textBox';

/** The principal axis of a shorter region, such as one digit, says nothing about its direction. */
const MIN_LINE_ASPECT_RATIO = 4;

function isLine(box: TextBox): boolean {
  return box.width >= MIN_LINE_ASPECT_RATIO * box.height;
}

/** Averages doubled angles, so that opposite directions count as the same axis. */
function findDominantAxis(boxes: TextBox[]): number {
  return averageAngles(boxes.map(box => ({ angle: 2 * box.angle, weight: box.width ** 2 }))) / 2;
}

/**
 * Fits a box to each region. All boxes point the same way along the page's dominant axis, which
 * may still be upside down. A long line keeps its own slope, because paper bends.
 */
export function fitAlignedBoxes(regions: Point[][]): TextBox[] {
  const fits = regions
    .map(points => ({ points, box: fitBox(points, findPrincipalAngle(points)) }))
    .filter(({ box }) => box.height >= 1);
  const pageAngle = findDominantAxis(fits.map(({ box }) => box));
  return fits
    .map(({ points, box }) => {
      if (!isLine(box)) return fitBox(points, pageAngle);
      return Math.cos(box.angle - pageAngle) < 0 ? reverseBox(box) : box;
    })
    .map(expandBox);
}
