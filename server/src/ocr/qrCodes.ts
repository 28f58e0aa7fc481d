import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parseQrBill } from '@treuva/domain/receipts/parseQrBill';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { encodePgm, type GreyImage } from './greyImage';

// Without `wasmBinary` the library downloads its WebAssembly file from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns the payloads of the valid Swiss QR codes in `image`. Other codes are ignored. */
export async function readSwissQrCodes(image: GreyImage): Promise<string[]> {
  const codes = await readBarcodes(encodePgm(image), { formats: ['QRCode'], textMode: 'Plain' });
  return codes.map(code => code.text).filter(payload => parseQrBill(payload) !== null);
}
