import type { FolderNode } from '@treuva/domain/contract/folders';
import type { CalendarDate } from '@treuva/domain/dates';
import type { DocumentHeader, VoucherEntry } from '@treuva/domain/documents/document';
import type { Generated, GeneratedAlways } from 'kysely';

type JoinedProperty = 'mimeType' | 'sizeBytes' | 'sha256' | 'linkedContactName';

interface DocumentTable extends Omit<DocumentHeader, JoinedProperty | 'tags' | 'awaitsBooking'> {
  /** Rises with each new document, and orders lists and search results. */
  sequence: GeneratedAlways<number>;
  /** Set if `origin` is `issued`. */
  issueDate: CalendarDate | null;
  tags: Generated<string[]>;
  ocrText: string | null;
  alternativeText: string | null;
  /** True once booked, proposed as an expense or dismissed. It outlasts a repeated reading. */
  isBookingResolved: Generated<boolean>;
  awaitsBooking: GeneratedAlways<boolean>;
}

export interface DocumentTables {
  folders: FolderNode & { companyId: string };
  documents: DocumentTable;
  vouchers: VoucherEntry & { companyId: string; documentId: string };
  /** One row per document. `words` holds its distinct words, separated by spaces. */
  searchEntries: { sequence: number; companyId: string; words: string };
  /** The dictionary: each word that occurs in a company's search entries. */
  searchWords: { companyId: string; word: string };
}
