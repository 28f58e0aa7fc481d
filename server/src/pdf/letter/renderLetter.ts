import { convertMmToPoints, createPdfDocument, finishPdfDocument } from '../document';
import { drawPaymentSlip } from '../paymentSlip/drawPaymentSlip';
import type { Letter } from './letter';
import { drawLetterhead, LETTERHEAD_BOTTOM } from './letterhead';
import { CONTENT_LEFT, drawParagraph, startPage, type PageFlow } from './pageFlow';
import { drawPageMarks, SLIP_PAGE_BOTTOM } from './pageMarks';
import { STYLES } from './styles';
import { drawTable } from './table';
import { drawTotals } from './totals';

interface LetterRequest {
  letter: Letter;
  /** The result of scaleLogo(). */
  logo: Buffer | null;
}

const TABLE_TOTALS_LEFT = convertMmToPoints(104);

function drawBody(flow: PageFlow, letter: Letter): void {
  drawParagraph(flow, { text: letter.title, style: STYLES.title });
  for (const text of letter.openingParagraphs) drawParagraph(flow, { text, style: STYLES.body });
  if (letter.table) drawTable(flow, letter.table);
  drawTotals(flow, letter, letter.table ? TABLE_TOTALS_LEFT : CONTENT_LEFT);
  for (const text of letter.closingParagraphs) drawParagraph(flow, { text, style: STYLES.body });
}

/** The page repeats the title and the total, so that it can be understood by itself. */
function startSlipPage(flow: PageFlow, { title, total }: Letter): void {
  startPage(flow);
  drawParagraph(flow, { text: title, style: STYLES.title });
  drawTotals(flow, { subtotals: [], total }, CONTENT_LEFT);
}

export function renderLetter({ letter, logo }: LetterRequest): Promise<Buffer> {
  const document = createPdfDocument({
    margin: 0,
    lang: letter.language,
    displayTitle: true,
    info: { Title: letter.title, Author: letter.senderName },
  });
  const flow = { document, y: LETTERHEAD_BOTTOM };

  drawLetterhead(document, letter, logo);
  drawBody(flow, letter);
  if (letter.qrBill) {
    if (flow.y > SLIP_PAGE_BOTTOM) startSlipPage(flow, letter);
    drawPaymentSlip(document, letter.qrBill, letter.language);
  }
  drawPageMarks(document, letter);
  return finishPdfDocument(document);
}
