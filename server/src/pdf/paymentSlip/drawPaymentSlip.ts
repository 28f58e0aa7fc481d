import type { Language } from '@treuva/domain/languages';
import { formatAmount } from '@treuva/domain/money';
import type { QrBill } from '@treuva/domain/qrBill/qrBill';
import { convertBoxToPoints, convertMmToPoints, type PdfDocument } from '../document';
import { FONTS } from '../fonts';
import { drawFittedText, drawLines, wrapText } from '../text';
import {
  createSlipStyle,
  listPaymentPartVariants,
  listReceiptVariants,
  styleSections,
} from './information';
import { SLIP_LABELS, type SlipLabels } from './labels';
import { drawCornerMarks, drawCutLines } from './marks';
import { drawQrCode } from './qrCode';

// Positions are in millimetres from the top left of an A4 page.
const RECEIPT_BOX = convertBoxToPoints({ x: 0, y: 192, width: 62, height: 105 });
const QR_CODE_BOX = convertBoxToPoints({ x: 67, y: 209, width: 46, height: 46 });
const ACCEPTANCE_POINT_BOX = convertBoxToPoints({ x: 5, y: 274, width: 52, height: 18 });

const LAYOUT_BY_PART = {
  receipt: {
    title: convertBoxToPoints({ x: 5, y: 197, width: 52, height: 7 }),
    information: convertBoxToPoints({ x: 5, y: 204, width: 52, height: 55 }),
    currency: convertBoxToPoints({ x: 5, y: 260, width: 13, height: 14 }),
    amount: convertBoxToPoints({ x: 18, y: 260, width: 39, height: 14 }),
    payerField: { width: convertMmToPoints(52), height: convertMmToPoints(20) },
    listVariants: listReceiptVariants,
    fontSize: 8,
  },
  paymentPart: {
    title: convertBoxToPoints({ x: 67, y: 197, width: 51, height: 7 }),
    information: convertBoxToPoints({ x: 118, y: 197, width: 87, height: 85 }),
    currency: convertBoxToPoints({ x: 67, y: 260, width: 16, height: 22 }),
    amount: convertBoxToPoints({ x: 83, y: 260, width: 35, height: 22 }),
    payerField: { width: convertMmToPoints(65), height: convertMmToPoints(25) },
    listVariants: listPaymentPartVariants,
    fontSize: 10,
  },
};

const PAYER_FIELD_GAP = convertMmToPoints(0.7);

export const SLIP_TOP = RECEIPT_BOX.y;

function drawPart(
  document: PdfDocument,
  part: keyof typeof LAYOUT_BY_PART,
  bill: QrBill,
  labels: SlipLabels,
): void {
  const { information, payerField, listVariants, fontSize, ...boxes } = LAYOUT_BY_PART[part];
  const title = { text: labels[part], style: createSlipStyle(FONTS.slipBold, 11) };
  drawFittedText(document, [[title]], boxes.title);

  const height = information.height - (bill.debtor ? 0 : PAYER_FIELD_GAP + payerField.height);
  const bottom = drawFittedText(document, listVariants(bill, labels), { ...information, height });
  if (!bill.debtor) {
    drawCornerMarks(document, { x: information.x, y: bottom + PAYER_FIELD_GAP, ...payerField });
  }

  const values = { currency: 'CHF', amount: formatAmount(bill.amount).replaceAll('’', ' ') };
  for (const field of ['currency', 'amount'] as const) {
    const section = { heading: labels[field], values: [values[field]] };
    drawFittedText(document, [styleSections([section], fontSize)], boxes[field]);
  }
}

function drawAcceptancePoint(document: PdfDocument, text: string): void {
  const { x, y, width } = ACCEPTANCE_POINT_BOX;
  const lines = wrapText(document, { text, style: createSlipStyle(FONTS.slipBold, 6) }, width);
  drawLines(document, lines, { x: x + width, y, align: 'right' });
}

/**
 * Fills the bottom 105 mm of the current page. The swissqrbill package is not used because long
 * addresses run into its amount, and its QR code alone takes half as long as the rest of a letter.
 */
export function drawPaymentSlip(document: PdfDocument, bill: QrBill, language: Language): void {
  const labels = SLIP_LABELS[language];
  drawCutLines(document, RECEIPT_BOX);
  drawPart(document, 'receipt', bill, labels);
  drawAcceptancePoint(document, labels.acceptancePoint);
  drawPart(document, 'paymentPart', bill, labels);
  drawQrCode(document, bill, QR_CODE_BOX);
}
