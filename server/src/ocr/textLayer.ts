import type { PDFiumPage } from '@hyzyla/pdfium';
import { foldText } from '@treuva/domain/foldText';
import { MAX_CHARACTERS_PER_PAGE } from './limits';
import type { PageText } from './pageText';

const POINTS_PER_INCH = 72;
/** Images that could fill the page at this resolution are treated as a scan, not as a logo. */
const MIN_SCAN_DPI = 120;
/** Less text than this beside an image may be only a caption or a scanner's watermark. */
const MIN_BODY_CHARACTERS = 150;
const MIN_LATIN_RATIO = 0.6;
const MIN_VOWEL_RATIO = 0.2;
const MIN_CONFIRMED_WORD_RATIO = 0.9;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** A font without a Unicode mapping yields symbols or shifted letters in place of its text. */
export function isLegibleText(text: string): boolean {
  const folded = foldText(text);
  const letterCount = countMatches(folded, /[a-z]/g);
  return (
    countMatches(folded, /[a-z\d]/g) > MIN_LATIN_RATIO * countMatches(folded, /[^\s._-]/g) &&
    countMatches(folded, /[aeiou]/g) >= MIN_VOWEL_RATIO * letterCount
  );
}

export function readTextLayer(page: PDFiumPage): string {
  return page
    .getText()
    .slice(0, MAX_CHARACTERS_PER_PAGE)
    .replace(/[^\P{C}\n\t]/gu, '')
    .trim();
}

async function hasScanSizedImages(page: PDFiumPage): Promise<boolean> {
  let pixelCount = 0;
  for (const object of page.objects()) {
    if (object.type !== 'image') continue;
    const { width, height } = await object.getImageDataRaw();
    pixelCount += width * height;
  }
  const { originalWidth, originalHeight } = page.getOriginalSize();
  return pixelCount >= originalWidth * originalHeight * (MIN_SCAN_DPI / POINTS_PER_INCH) ** 2;
}

/**
 * True if `textLayer` is all there is to read on `page`. Only the page's content decides, because
 * scanners also tag their PDFs and add text layers of poor quality.
 */
export async function isDigitalPage(page: PDFiumPage, textLayer: string): Promise<boolean> {
  if (page.getObjectCount() === 0) return true;
  if (!isLegibleText(textLayer)) return false;
  if (textLayer.length >= MIN_BODY_CHARACTERS) return !(await hasScanSizedImages(page));

  // A form object can contain an image.
  return ![...page.objects()].some(({ type }) => type === 'image' || type === 'form');
}

/** Displays `textLayer` if recognition confirms it. Otherwise it is kept only for search. */
export function mergeTextLayer(recognized: PageText, textLayer: string): PageText {
  if (!isLegibleText(textLayer)) return recognized;

  const foldedLayer = foldText(textLayer);
  const words = foldText(recognized.text).match(/[a-z]{3,}|\d[\d.,]+\d/g) ?? [];
  const confirmedCount = words.filter(word => foldedLayer.includes(word)).length;
  return confirmedCount >= MIN_CONFIRMED_WORD_RATIO * words.length
    ? { text: textLayer, alternativeText: recognized.text }
    : { text: recognized.text, alternativeText: `${recognized.alternativeText}\n\n${textLayer}` };
}
