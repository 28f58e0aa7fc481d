import { foldText } from '@treuva/domain/foldText';
import type { DocumentReading } from '@treuva/domain/receipts/suggestion';
import { groupIntoRows } from './geometry/readingOrder';
import type { TextBox } from './geometry/textBox';

export type PageText = Pick<DocumentReading, 'text' | 'alternativeText'>;

export interface EngineResult {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface RecognizedBox extends TextBox {
  paddle: EngineResult;
  tesseract: EngineResult;
}

const MIN_TESSERACT_CONFIDENCE = 0.9;

function extractLetters(text: string): string {
  return foldText(text.replace(/\P{L}/gu, ''));
}

/** Digits within a word, as in `Du11iken`, are misread letters and are left out. */
function extractNumbers(text: string): string {
  const compactText = text.replace(/\s/g, '').replace(/(?<=\p{L})\d\d?(?=\p{Ll}{2})/gu, '');
  return (compactText.match(/\d([.,](?=\d))?/g) ?? []).join('').replaceAll(',', '.');
}

/** PaddleOCR is the more accurate, above all on digits, but it drops accents and spaces. */
function prefersTesseract({ paddle, tesseract }: RecognizedBox): boolean {
  if (extractNumbers(paddle.text) !== extractNumbers(tesseract.text)) return false;
  return (
    tesseract.confidence >= MIN_TESSERACT_CONFIDENCE ||
    extractLetters(paddle.text) === extractLetters(tesseract.text)
  );
}

/** Writes one line per row: the better result of each box in `text`, the other as alternative. */
export function composePageText(boxes: RecognizedBox[]): PageText {
  const rows = groupIntoRows(boxes);
  const joinRows = (selectResult: (box: RecognizedBox) => EngineResult) =>
    rows.map(row => row.map(box => selectResult(box).text || box.paddle.text).join(' ')).join('\n');
  return {
    text: joinRows(box => (prefersTesseract(box) ? box.tesseract : box.paddle)),
    alternativeText: joinRows(box => (prefersTesseract(box) ? box.paddle : box.tesseract)),
  };
}
