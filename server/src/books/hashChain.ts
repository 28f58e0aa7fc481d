import { hash } from 'node:crypto';
import type { JournalRow } from '@treuva/domain/books/journal';
import type { JournalHead } from './tables';

export const EMPTY_JOURNAL_HEAD: JournalHead = { sequence: 0, entryNo: 0, hash: '' };

/** Part of the stored format: changing this list invalidates every existing chain. */
export const HASHED_FIELDS = [
  'id',
  'companyId',
  'sequence',
  'entryId',
  'entryNo',
  'date',
  'sourceType',
  'sourceId',
  'invoiceId',
  'kind',
  'debitAccount',
  'creditAccount',
  'amount',
  'vatRate',
  'vatAmount',
  'reversesRowId',
  'correctsEntryId',
  'note',
  'createdBy',
  'createdAt',
] as const;

export function hashJournalRow(previousHash: string, row: Omit<JournalRow, 'hash'>): string {
  return hash('sha256', JSON.stringify([previousHash, ...HASHED_FIELDS.map(field => row[field])]));
}
