import { cropBox } from '../geometry/cropBox';
import type { TextBox } from '../geometry/textBox';
import type { GreyImage } from '../greyImage';
import type { RecognizedBox } from '../pageText';
import { detectBoxes } from './detectBoxes';
import { orientBoxes } from './orientBoxes';
import { LINE_HEIGHT_PIXELS, recognizeWithPaddle } from './paddleEngine';
import { restoreAccents } from './restoreAccents';
import { loadTesseract, prepareForTesseract } from './tesseractEngine';

/** Below this, a box is usually a barcode, a logo or a pattern in the background. */
const MIN_PADDLE_CONFIDENCE = 0.5;

const recognizeWithTesseract = await loadTesseract(['deu', 'fra']);

async function recognizeBox(image: GreyImage, box: TextBox): Promise<RecognizedBox> {
  const line = cropBox(image, box, LINE_HEIGHT_PIXELS);
  const preparedLine = await prepareForTesseract(line);
  // Tesseract starts first, so that its thread works while PaddleOCR blocks this one.
  const [tesseract, paddle] = await Promise.all([
    recognizeWithTesseract(preparedLine),
    recognizeWithPaddle(line),
  ]);
  return { ...box, paddle, tesseract };
}

/** Finds the text of `image` at any rotation and reads each box with both engines. */
export async function recognizeBoxes(image: GreyImage): Promise<RecognizedBox[]> {
  const boxes = await orientBoxes(image, await detectBoxes(image));
  const recognizedBoxes: RecognizedBox[] = [];
  for (const box of boxes) recognizedBoxes.push(await recognizeBox(image, box));
  const textBoxes = recognizedBoxes.filter(box => box.paddle.confidence >= MIN_PADDLE_CONFIDENCE);
  return restoreAccents(image, textBoxes);
}
