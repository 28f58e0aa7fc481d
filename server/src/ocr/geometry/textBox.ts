/** In pixels, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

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

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Rotates clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

/** Returns the direction in which `points` spread most, from -π/2 to π/2. */
export function findPrincipalAngle(points: Point[]): number {
  const mean = {
    x: sumBy(points, point => point.x) / points.length,
    y: sumBy(points, point => point.y) / points.length,
  };
  const offsets = points.map(point => subtractPoints(point, mean));
  const covariance = sumBy(offsets, ({ x, y }) => x * y);
  const varianceDifference = sumBy(offsets, ({ x, y }) => x * x - y * y);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function measureRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, length: max - min };
}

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
