import { cropBox } from '../geometry/cropBox';
import { reverseBox, type TextBox } from '../geometry/textBox';
import type { GreyImage } from '../greyImage';
import { loadPaddleModel } from './paddleModel';

const SAMPLE_BOX_COUNT = 15;
const INPUT_HEIGHT = 48;
const INPUT_WIDTH = 192;

const classifyDirection = await loadPaddleModel('ch_ppocr_mobile_v2.0_cls_infer.onnx');

/** Reverses all of `boxes` if the first ones, which should be the widest, are upside down. */
export async function orientBoxes(image: GreyImage, boxes: TextBox[]): Promise<TextBox[]> {
  let uprightScore = 0;
  for (const box of boxes.slice(0, SAMPLE_BOX_COUNT)) {
    const crop = cropBox(image, box, INPUT_HEIGHT);
    const [upright = 0, upsideDown = 0] = await classifyDirection(crop, INPUT_WIDTH);
    uprightScore += upright - upsideDown;
  }
  return uprightScore >= 0 ? boxes : boxes.map(reverseBox);
}
