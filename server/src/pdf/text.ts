import type { Box, PdfDocument } from './document';
import { loadFont, type FontName } from './fonts';

/** Sizes are in points. */
export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: string;
}

export interface Paragraph {
  text: string;
  style: TextStyle;
}

export interface TextLine extends Paragraph {
  width: number;
}

/** Capitals are centred in their line. All our fonts have about this cap height. */
const CAP_HEIGHT_EM = 0.72;
/** After a space, unless it joins `CHF` to its amount, and after a hyphen between letters. */
const BREAK_OPPORTUNITY = /(?<= )(?<!CHF )|(?<=\p{L}-)(?=\p{L})/u;
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

function substituteCharacter(character: string, fontName: FontName): string {
  if (/[^\S\u00A0]/.test(character)) return ' ';
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (loadFont(fontName).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
  // A missing letter must be noticed in the preview; a missing emoji need not be.
  return /[\p{L}\p{N}]/u.test(character) ? '?' : '';
}

function toPrintableText({ text, style }: Paragraph): string {
  return text
    .normalize('NFC')
    .replace(/[^\n -~]/gu, character => substituteCharacter(character, style.font));
}

function measureLine(document: PdfDocument, text: string, style: TextStyle): TextLine {
  return { text, style, width: document.font(style.font, style.size).widthOfString(text) };
}

/** Breaks between words, and inside a word that is wider than `maxWidth`. */
function wrapLine(document: PdfDocument, line: TextLine, maxWidth: number): TextLine[] {
  if (line.width <= maxWidth) return [line];
  const measureFragment = (text: string) => measureLine(document, text, line.style);
  const fragments = line.text
    .split(BREAK_OPPORTUNITY)
    .map(measureFragment)
    .flatMap(word => (word.width <= maxWidth ? word : Array.from(word.text, measureFragment)));

  const lines: TextLine[] = [];
  for (const fragment of fragments) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.width + fragment.width <= maxWidth) {
      lastLine.text += fragment.text;
      lastLine.width += fragment.width;
    } else {
      lines.push(fragment);
    }
  }
  // A trailing space would indent a right-aligned line.
  return lines.map(({ text }) => ({ ...measureFragment(text.trimEnd()), text }));
}

/** PDFKit's own wrapping draws at once, which leaves no way to plan page breaks or fit a box. */
export function wrapText(document: PdfDocument, paragraph: Paragraph, maxWidth: number) {
  return toPrintableText(paragraph)
    .split('\n')
    .flatMap(text => wrapLine(document, measureLine(document, text, paragraph.style), maxWidth));
}

/** Returns one line, which ends in an ellipsis if words were left out. */
export function truncateText(document: PdfDocument, paragraph: Paragraph, maxWidth: number) {
  const ellipsis = measureLine(document, '…', paragraph.style);
  const lines = wrapText(document, paragraph, maxWidth - ellipsis.width);
  if (lines.length === 1) return lines;
  return lines
    .slice(0, 1)
    .map(({ text, style }) => measureLine(document, text.trimEnd() + ellipsis.text, style));
}

export function sumLineHeights(lines: TextLine[]): number {
  return lines.reduce((sum, line) => sum + line.style.lineHeight, 0);
}

/** With `align: 'right'`, `x` is the right edge. Returns the y below the last line. */
export function drawLines(
  document: PdfDocument,
  lines: TextLine[],
  { x, y, align = 'left' }: { x: number; y: number; align?: 'left' | 'right' },
): number {
  let top = y;
  for (const { text, width, style } of lines) {
    const left = align === 'right' ? x - width : x;
    const baseline = top + (style.lineHeight + CAP_HEIGHT_EM * style.size) / 2;
    document
      .font(style.font, style.size)
      .fillColor(style.color)
      .text(text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
    top += style.lineHeight;
  }
  return top;
}

/** Draws the first of `variants` that fits `box`, or else the last. Returns the y below it. */
export function drawFittedText(document: PdfDocument, variants: Paragraph[][], box: Box): number {
  let lines: TextLine[] = [];
  for (const paragraphs of variants) {
    lines = paragraphs.flatMap(paragraph => wrapText(document, paragraph, box.width));
    if (sumLineHeights(lines) <= box.height) break;
  }
  return drawLines(document, lines, box);
}
