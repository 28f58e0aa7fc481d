import type { Box, PdfDocument } from './document';
import { loadFont, type FontName } from './fonts';

/** Sizes are in points. */
export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: string;
  features?: PDFKit.Mixins.OpenTypeFeatures[];
}

export interface Paragraph {
  text: string;
  style: TextStyle;
}

export interface TextLine extends Paragraph {
  width: number;
}

const BREAK_OPPORTUNITY = /(?<= )|(?<=\p{L}-)(?=\p{L})/u;
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

function substituteCharacter(character: string, fontName: FontName): string {
  if (/[^\S\u00A0]/.test(character)) return ' ';
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (loadFont(fontName).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
  // A missing letter must be noticed in the preview; a missing emoji need not be.
  return /[\p{L}\p{N}]/u.test(character) ? '?' : '';
}

function toPrintableText({ text, style }: Paragraph): string {
  return text.replace(/[^\n -~]/gu, character => substituteCharacter(character, style.font));
}

function measureLine(document: PdfDocument, text: string, style: TextStyle): TextLine {
  const { font, size, features } = style;
  return { text, style, width: document.font(font, size).widthOfString(text, { features }) };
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
  return lines;
}

/** PDFKit's own wrapping draws at once, which leaves no way to plan page breaks or fit a box. */
export function wrapText(document: PdfDocument, paragraph: Paragraph, maxWidth: number) {
  return toPrintableText(paragraph)
    .split('\n')
    .flatMap(text => wrapLine(document, measureLine(document, text, paragraph.style), maxWidth));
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
    document
      .font(style.font, style.size)
      .fillColor(style.color)
      .text(text, align === 'right' ? x - width : x, top, {
        lineBreak: false,
        features: style.features,
      });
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
