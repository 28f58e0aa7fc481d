import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Tesseract from 'tesseract.js';
import { encodePgm, toGreyImage, toSharp, type GreyImage } from '../greyImage';
import type { EngineResult } from '../pageText';

/** Together they cover English and nearly all letters of Italian. */
type TesseractLanguage = 'deu' | 'fra';

export type TesseractEngine = (preparedLine: GreyImage) => Promise<EngineResult>;

const BORDER_PIXELS = 10;

async function copyLanguageData(language: string, targetDirectory: string): Promise<void> {
  const fileName = `${language}.traineddata.gz`;
  const sourcePath = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`,
  );
  await copyFile(sourcePath, path.join(targetDirectory, fileName));
}

/** tesseract.js downloads its languages unless `langPath` is one directory that has them all. */
async function startWorker(languages: TesseractLanguage[]): Promise<Tesseract.Worker> {
  const langPath = await mkdtemp(path.join(tmpdir(), 'treuva-tessdata-'));
  try {
    await Promise.all(languages.map(language => copyLanguageData(language, langPath)));
    const options = { langPath, cacheMethod: 'none' };
    return await Tesseract.createWorker(languages, Tesseract.OEM.LSTM_ONLY, options);
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Tesseract expects black on white, with a margin. */
export async function prepareForTesseract(line: GreyImage): Promise<GreyImage> {
  // Two passes, because sharp would add the border first and include it in the histogram.
  const normalized = await toGreyImage(toSharp(line).normalize({ lower: 1, upper: 70 }));
  const border = {
    top: BORDER_PIXELS,
    bottom: BORDER_PIXELS,
    left: BORDER_PIXELS,
    right: BORDER_PIXELS,
  };
  return toGreyImage(toSharp(normalized).extend({ ...border, background: 'white' }));
}

/** The returned function takes a prepared line and reads it in a worker thread. */
export async function loadTesseract(languages: TesseractLanguage[]): Promise<TesseractEngine> {
  const worker = await startWorker(languages);
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    // Skips a second, inverted pass over each unclear line. PaddleOCR reads white on black.
    tessedit_do_invert: '0',
    // Keeps Tesseract's layout statistics out of the server's log.
    debug_file: '/dev/null',
  });
  return async preparedLine => {
    const { data } = await worker.recognize(encodePgm(preparedLine));
    return { text: data.text.replace(/\s+/g, ' ').trim(), confidence: data.confidence / 100 };
  };
}
