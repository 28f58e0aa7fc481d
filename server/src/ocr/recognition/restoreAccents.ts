import { foldText } from '@treuva/domain/foldText';
import { cropBox } from '../geometry/cropBox';
import type { GreyImage } from '../greyImage';
import type { RecognizedBox } from '../pageText';
import { LINE_HEIGHT_PIXELS } from './paddleEngine';
import { loadTesseract, prepareForTesseract, type TesseractEngine } from './tesseractEngine';

const FRENCH_OR_ITALIAN_WORD_PATTERN =
  /\b(tva|ttc|facture|merci|rue|avenue|le|la|les|et|pour|une|votre|vous|iva|fattura|totale|grazie|di|il|della)\b/g;
const MIN_DISTINCT_WORDS = 2;
/** Capitals are usually printed without accents. */
const LOWERCASE_WORD_PATTERN = /\p{Ll}{3}/u;

let frenchEngine: Promise<TesseractEngine> | undefined;

function isFrenchOrItalian(boxes: RecognizedBox[]): boolean {
  const text = boxes.map(box => box.tesseract.text.toLowerCase()).join(' ');
  return new Set(text.match(FRENCH_OR_ITALIAN_WORD_PATTERN)).size >= MIN_DISTINCT_WORDS;
}

async function rereadInFrench(image: GreyImage, box: RecognizedBox): Promise<RecognizedBox> {
  if (!LOWERCASE_WORD_PATTERN.test(box.tesseract.text)) return box;

  const recognizeFrench = await (frenchEngine ??= loadTesseract(['fra']));
  const line = await prepareForTesseract(cropBox(image, box, LINE_HEIGHT_PIXELS));
  const french = await recognizeFrench(line);
  const isImprovement =
    foldText(french.text) === foldText(box.tesseract.text) &&
    french.confidence >= box.tesseract.confidence;
  return isImprovement ? { ...box, tesseract: french } : box;
}

/**
 * Tesseract tries French only where German is unsure, and German confidently reads `crème` as
 * `creme`. So a French or Italian page is read again in French, which may change only accents.
 */
export async function restoreAccents(
  image: GreyImage,
  boxes: RecognizedBox[],
): Promise<RecognizedBox[]> {
  if (!isFrenchOrItalian(boxes)) return boxes;

  const restoredBoxes: RecognizedBox[] = [];
  for (const box of boxes) restoredBoxes.push(await rereadInFrench(image, box));
  return restoredBoxes;
}
