import { convertMmToPoints, type PdfDocument } from '../document';
import { drawLines, sumLineHeights, wrapText, type Paragraph } from '../text';

export const CONTENT_LEFT = convertMmToPoints(20);
export const CONTENT_RIGHT = convertMmToPoints(192);
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;
export const CONTENT_BOTTOM = convertMmToPoints(278);
const CONTENT_TOP = convertMmToPoints(20);

/** A block of up to this many lines is never split across pages. */
export const MAX_UNSPLIT_LINES = 6;

const PARAGRAPH_GAP = 7;

/** The position at which the next block is drawn. */
export interface PageFlow {
  readonly document: PdfDocument;
  y: number;
}

export function startPage(flow: PageFlow): void {
  flow.document.addPage();
  flow.y = CONTENT_TOP;
}

export function hasSpace(flow: PageFlow, height: number): boolean {
  return flow.y + height <= CONTENT_BOTTOM;
}

export function ensureSpace(flow: PageFlow, height: number): void {
  if (!hasSpace(flow, height)) startPage(flow);
}

export function drawParagraph(flow: PageFlow, paragraph: Paragraph): void {
  const lines = wrapText(flow.document, paragraph, CONTENT_WIDTH);
  ensureSpace(flow, sumLineHeights(lines.slice(0, MAX_UNSPLIT_LINES)));
  for (const line of lines) {
    ensureSpace(flow, line.style.lineHeight);
    flow.y = drawLines(flow.document, [line], { x: CONTENT_LEFT, y: flow.y });
  }
  flow.y += PARAGRAPH_GAP;
}
