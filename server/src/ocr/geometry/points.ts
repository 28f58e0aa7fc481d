import { sumBy } from './statistics';

/** In pixels, with y pointing down. */
export interface Point {
  x: number;
  y: number;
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
