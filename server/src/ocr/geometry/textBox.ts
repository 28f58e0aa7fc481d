import { rotatePoint, type Point } from './points';
import { measureRange } from './statistics';

/** A rotated rectangle around a run of text. */
export interface TextBox {
  center: Point;
  /** Along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

/** The detection model marks only the core of a line. The margin is this × area / perimeter. */
const UNCLIP_RATIO = 1.5;
/** In box heights. Without it the first and the last glyph are clipped. */
const END_PADDING = 0.12;

/** Returns the smallest box at `angle` that contains `points`, which must not be empty. */
export function fitBox(points: Point[], angle: number): TextBox {
  const alignedPoints = points.map(point => rotatePoint(point, -angle));
  const xRange = measureRange(alignedPoints.map(point => point.x));
  const yRange = measureRange(alignedPoints.map(point => point.y));
  const center = rotatePoint({ x: xRange.middle, y: yRange.middle }, angle);
  return { center, width: xRange.length, height: yRange.length, angle };
}

/** Grows the detected core of a line to the full extent of its glyphs. */
export function expandBox(box: TextBox): TextBox {
  const margin = (UNCLIP_RATIO * box.width * box.height) / (2 * (box.width + box.height));
  const height = box.height + 2 * margin;
  return { ...box, width: box.width + 2 * (margin + END_PADDING * height), height };
}

/** Returns the same rectangle with the opposite reading direction. */
export function reverseBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI };
}
