import {
  convertMmToPoints,
  createPdfDocument,
  finishPdfDocument,
  type PdfDocument,
} from '../document';
import { drawFooters } from '../footer';
import { drawPaymentSlip, SLIP_TOP } from '../paymentSlip/drawPaymentSlip';
import { STYLES } from '../styles';
import type { Letter } from './letter';
import { drawLetterhead, LETTERHEAD_BOTTOM } from './letterhead';
import {
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawParagraph,
  startPage,
  type PageFlow,
} from './pageFlow';
import { drawTable } from './table';
import { drawTotals } from './totals';
import { drawWatermarks } from './watermark';

interface LetterRequest {
  letter: Letter;
  /** The result of scaleLogo(). */
  logo: Buffer | null;
}

const TABLE_TOTALS_LEFT = convertMmToPoints(94);
const FOOTER_TOP = CONTENT_BOTTOM + convertMmToPoints(5);
const SLIP_PAGE_FOOTER_TOP = SLIP_TOP - convertMmToPoints(7);

function drawBody(flow: PageFlow, letter: Letter): void {
  drawParagraph(flow, { text: letter.title, style: STYLES.title });
  for (const text of letter.openingParagraphs) drawParagraph(flow, { text, style: STYLES.body });
  if (letter.table) drawTable(flow, letter.table);
  drawTotals(flow, letter, letter.table ? TABLE_TOTALS_LEFT : CONTENT_LEFT);
  for (const text of letter.closingParagraphs) drawParagraph(flow, { text, style: STYLES.body });
}

function hasFooters(document: PdfDocument): boolean {
  return document.bufferedPageRange().count > 1;
}

function hasSpaceForSlip({ document, y }: PageFlow): boolean {
  return y <= (hasFooters(document) ? SLIP_PAGE_FOOTER_TOP : SLIP_TOP);
}

/** The page repeats the title and the total, so that it can be understood by itself. */
function startSlipPage(flow: PageFlow, { title, total }: Letter): void {
  startPage(flow);
  drawParagraph(flow, { text: title, style: STYLES.title });
  drawTotals(flow, { subtotals: [], total }, CONTENT_LEFT);
}

function drawLetterFooters(document: PdfDocument, { title, senderName, qrBill }: Letter): void {
  drawFooters(document, `${title} · ${senderName}`, {
    x: CONTENT_LEFT,
    y: FOOTER_TOP,
    lastPageY: qrBill ? SLIP_PAGE_FOOTER_TOP : FOOTER_TOP,
    width: CONTENT_WIDTH,
  });
}

export function renderLetter({ letter, logo }: LetterRequest): Promise<Buffer> {
  const document = createPdfDocument({
    lang: letter.language,
    info: { Title: letter.title, Author: letter.senderName },
  });
  const flow = { document, y: LETTERHEAD_BOTTOM };

  drawLetterhead(document, letter, logo);
  drawBody(flow, letter);
  if (letter.qrBill) {
    if (!hasSpaceForSlip(flow)) startSlipPage(flow, letter);
    drawPaymentSlip(document, letter.qrBill, letter.language);
  }
  if (letter.watermark) drawWatermarks(document, letter.watermark);
  if (hasFooters(document)) drawLetterFooters(document, letter);
  return finishPdfDocument(document);
}
