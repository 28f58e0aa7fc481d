import { readFile } from 'node:fs/promises';
import type { GreyImage } from '../greyImage';
import type { EngineResult } from '../pageText';
import { createCtcDecoder } from './ctcDecoder';
import { loadPaddleModel, resolvePaddleAsset } from './paddleModel';

export const LINE_HEIGHT_PIXELS = 48;

const runRecognition = await loadPaddleModel('ch_PP-OCRv4_rec_infer.onnx');
const dictionary = await readFile(resolvePaddleAsset('ppocr_keys_v1.txt'), 'utf8');

// The classes are the blank, the dictionary and the space. NFKC maps full-width forms to ASCII.
const decodeCtc = createCtcDecoder(
  ['', ...dictionary.trimEnd().split('\n'), ' '].map(character => character.normalize('NFKC')),
);

/** `line` must be LINE_HEIGHT_PIXELS high. */
export async function recognizeWithPaddle(line: GreyImage): Promise<EngineResult> {
  return decodeCtc(await runRecognition(line, Math.max(line.width, LINE_HEIGHT_PIXELS)));
}
