import type { ApiClient } from '../../dev/apiClient';
import { uploadDocument } from '../../dev/sampleDocuments';
import { createBlankPng } from '../../dev/sampleImage';

/** Parses `1020/3200 108.10 8.1` into a manual row. Without a rate, the row has no VAT. */
export function parseRow(text: string) {
  const [debitAccount, creditAccount, amount, vatRate = null] = text.split(/[/ ]/);
  return { debitAccount, creditAccount, amount, vatRate };
}

export function formatRows(rows): string[] {
  return rows.map(row => `${row.debitAccount}/${row.creditAccount} ${row.amount}`);
}

export function postManualEntry(client: ApiClient, date: string, ...rows: string[]) {
  return client.call('createManualEntry', { date, rows: rows.map(parseRow) });
}

/** Returns debit minus credit by account, without the accounts at zero. */
export async function readBalances(client: ApiClient, range = {}) {
  const { items } = await client.call('getBalances', range);
  return Object.fromEntries(
    items.filter(row => row.balance !== '0.00').map(row => [row.account, row.balance]),
  );
}

export async function uploadReceipt(client: ApiClient) {
  return uploadDocument(client, { fileName: 'receipt.png', bytes: await createBlankPng(8) });
}
