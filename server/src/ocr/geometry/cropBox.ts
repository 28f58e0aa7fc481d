import type { GreyImage } from '../greyImage';
import type { TextBox } from './textBox';

/** Bounds the recognition time of one box. A wider box is compressed horizontally. */
const MAX_ASPECT_RATIO = 60;
const MAX_SAMPLES_PER_AXIS = 3;

/** Coordinates outside the image are clamped to its edge. */
function getPixel({ pixels, width, height }: GreyImage, column: number, row: number): number {
  const clampedColumn = Math.min(Math.max(column, 0), width - 1);
  const clampedRow = Math.min(Math.max(row, 0), height - 1);
  return pixels[clampedRow * width + clampedColumn] ?? 0;
}

function interpolateLinearly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** The center of the first pixel is at (0.5, 0.5). */
function sampleBilinear(image: GreyImage, x: number, y: number): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  const xFraction = x - 0.5 - column;
  return interpolateLinearly(
    interpolateLinearly(getPixel(image, column, row), getPixel(image, column + 1, row), xFraction),
    interpolateLinearly(
      getPixel(image, column, row + 1),
      getPixel(image, column + 1, row + 1),
      xFraction,
    ),
    y - 0.5 - row,
  );
}

/** Returns the content of `box`, rotated upright and scaled to `height` pixels. */
export function cropBox(image: GreyImage, box: TextBox, height: number): GreyImage {
  const width = Math.ceil(height * Math.min(box.width / box.height, MAX_ASPECT_RATIO));
  // Supersampling keeps thin strokes when a large box is scaled down.
  const samplesPerAxis = Math.min(Math.ceil(box.height / height), MAX_SAMPLES_PER_AXIS);
  const step = 1 / samplesPerAxis;
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);

  const sums = new Float32Array(width * height);
  for (let row = step / 2; row < height; row += step) {
    const boxY = (row / height - 0.5) * box.height;
    for (let column = step / 2; column < width; column += step) {
      const boxX = (column / width - 0.5) * box.width;
      const x = box.center.x + boxX * cos - boxY * sin;
      const y = box.center.y + boxX * sin + boxY * cos;
      const index = Math.floor(row) * width + Math.floor(column);
      sums[index] = (sums[index] ?? 0) + sampleBilinear(image, x, y);
    }
  }
  const pixels = new Uint8Array(sums.map(sum => Math.round(sum / samplesPerAxis ** 2)));
  return { pixels, width, height };
}
