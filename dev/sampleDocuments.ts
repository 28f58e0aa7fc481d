import type { Input } from '@treuva/domain/contract/endpoints';
import type { ApiClient, FileToUpload } from './apiClient';
import type { ReceiptLine } from './receiptImage';

export const STATIONERY_RECEIPT: ReceiptLine[] = [
  'Papeterie Müller AG',
  'Limmatquai 12, 8001 Zürich',
  'Datum 05.01.2026',
  ['Druckerpapier A4', '24.90'],
  ['Kugelschreiber', '5.00'],
  ['Total CHF', '29.90'],
  ['inkl. MWST 8.1%', '2.24'],
];

export async function uploadDocument(
  client: ApiClient,
  file: FileToUpload,
  overrides: Partial<Input<'createDocument'>> = {},
) {
  const { fileId } = await client.upload('uploadFile', file);
  return client.call('createDocument', { fileId, ...overrides });
}
