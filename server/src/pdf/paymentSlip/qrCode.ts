import { formatQrBillPayload } from '@treuva/domain/qrBill/payload';
import type { QrBill } from '@treuva/domain/qrBill/qrBill';
import encodeQrCode from 'qr';
import { convertMmToPoints, type Box, type PdfDocument } from '../document';

/** In modules. The encoder requires a border, which lies outside the box. */
const BORDER_WIDTH = 1;

/** Concentric rectangles in millimetres, from the back to the front. */
const SWISS_CROSS_LAYERS = [
  { width: 7, height: 7, color: 'white' },
  { width: 6, height: 6, color: 'black' },
  { width: 3.89, height: 1.17, color: 'white' },
  { width: 1.17, height: 3.89, color: 'white' },
];

/** Adds one rectangle to the current path for each run of dark modules. The border ends the last. */
function traceModuleRow(document: PdfDocument, modules: boolean[], rowIndex: number): void {
  let start = modules.indexOf(true);
  while (start !== -1) {
    const end = modules.indexOf(false, start);
    document.rect(start, rowIndex, end - start, 1);
    start = modules.indexOf(true, end);
  }
}

function drawModules(document: PdfDocument, rows: boolean[][], box: Box): void {
  document
    .save()
    .translate(box.x, box.y)
    .scale(box.width / (rows.length - 2 * BORDER_WIDTH))
    .translate(-BORDER_WIDTH, -BORDER_WIDTH);
  rows.forEach((modules, rowIndex) => traceModuleRow(document, modules, rowIndex));
  document.fill('black').restore();
}

function drawSwissCross(document: PdfDocument, box: Box): void {
  document
    .save()
    .translate(box.x + box.width / 2, box.y + box.height / 2)
    .scale(convertMmToPoints(1));
  for (const { width, height, color } of SWISS_CROSS_LAYERS) {
    document.rect(-width / 2, -height / 2, width, height).fill(color);
  }
  document.restore();
}

/** Fills the square `box`, whatever the payload's length. */
export function drawQrCode(document: PdfDocument, bill: QrBill, box: Box): void {
  const options = { ecc: 'medium', encoding: 'byte', border: BORDER_WIDTH } as const;
  drawModules(document, encodeQrCode(formatQrBillPayload(bill), 'raw', options), box);
  drawSwissCross(document, box);
}
