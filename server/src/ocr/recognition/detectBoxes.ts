import { fitAlignedBoxes } from '../geometry/alignBoxes';
import type { TextBox } from '../geometry/textBox';
import { findTextRegions } from '../geometry/textRegions';
import { resizeImage, type GreyImage, type Size } from '../greyImage';
import { MAX_BOXES_PER_PAGE } from '../limits';
import { loadPaddleModel } from './paddleModel';

/** The model's time and memory grow with its input. This resolves 6 pt type on an A4 page. */
const INPUT_PIXELS = 1_200_000;
const INPUT_SIDE_MULTIPLE = 32;
const MAX_INPUT_SIDE = 4096;
const MAX_UPSCALE = 2;
const THREAD_COUNT = 2;

const runDetection = await loadPaddleModel('ch_PP-OCRv4_det_infer.onnx', THREAD_COUNT);

function calculateInputSize({ width, height }: Size): Size {
  const scale = Math.min(
    Math.sqrt(INPUT_PIXELS / (width * height)),
    MAX_INPUT_SIDE / Math.max(width, height),
    MAX_UPSCALE,
  );
  const scaleSide = (side: number) =>
    Math.max(1, Math.round((side * scale) / INPUT_SIDE_MULTIPLE)) * INPUT_SIDE_MULTIPLE;
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns the boxes that hold text, widest first. They may all be upside down. */
export async function detectBoxes(image: GreyImage): Promise<TextBox[]> {
  const inputSize = calculateInputSize(image);
  const probabilities = await runDetection(await resizeImage(image, inputSize));
  const xScale = image.width / inputSize.width;
  const yScale = image.height / inputSize.height;
  const regions = findTextRegions({ probabilities, ...inputSize }).map(points =>
    points.map(({ x, y }) => ({ x: x * xScale, y: y * yScale })),
  );
  return fitAlignedBoxes(regions)
    .sort((first, second) => second.width - first.width)
    .slice(0, MAX_BOXES_PER_PAGE);
}
