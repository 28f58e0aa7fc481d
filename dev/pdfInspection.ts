import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { openPdf, renderPdfPage } from '../server/src/files/pdfDocument';

interface DecodedQrCode {
  /** The payload's lines. */
  lines: string[];
  widthMm: number;
}

const A4_HEIGHT_MM = 297;
const PIXELS_PER_MM = 8;

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns each page's text, with every run of white space as one space. */
export function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  return openPdf(pdf, document =>
    Array.from(document.pages(), page => page.getText().replace(/\s+/g, ' ')),
  );
}

export async function extractText(pdf: Uint8Array): Promise<string> {
  return (await extractPageTexts(pdf)).join(' ');
}

/** Scans the rendered last page of an A4 document. Returns null if it shows no QR code. */
export function decodeQrCode(pdf: Uint8Array): Promise<DecodedQrCode | null> {
  return openPdf(pdf, async document => {
    const lastPageIndex = document.getPageCount() - 1;
    const page = await renderPdfPage(document, lastPageIndex, A4_HEIGHT_MM * PIXELS_PER_MM);
    const [code] = await readBarcodes(await page.png().toBuffer(), { formats: ['QRCode'] });
    if (!code) return null;
    const { topLeft, topRight } = code.position;
    return { lines: code.text.split('\n'), widthMm: (topRight.x - topLeft.x) / PIXELS_PER_MM };
  });
}
