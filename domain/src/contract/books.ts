import { object } from 'yup';
import type { JournalRow } from '../books/journal';
import type { LocalizedText } from '../books/localizedText';
import { SOURCE_TYPES } from '../books/postings';
import {
  accountNumberSchema,
  createChoiceSchema,
  dateRangeFields,
  emptyInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { declareJson, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export interface Account {
  number: string;
  names: LocalizedText;
  /** False for an account of the standard chart, which cannot be deleted. */
  isCustom: boolean;
}

export interface JournalListRow extends JournalRow {
  invoiceNumber: string | null;
  contactName: string | null;
  isReversed: boolean;
}

export const bookEndpoints = {
  listAccounts: {
    method: 'GET',
    path: '/accounts',
    access: 'records.read',
    summary: 'Read the whole chart of accounts, ordered by number.',
    input: emptyInputSchema,
    output: declareJson<Page<Account>>(),
  },
  listJournal: {
    method: 'GET',
    path: '/journal',
    access: 'records.read',
    summary: 'List journal rows, newest first.',
    input: object({
      ...pageFields,
      ...dateRangeFields,
      invoiceId: uuidSchema,
      sourceId: uuidSchema,
      entryId: uuidSchema,
      account: accountNumberSchema,
      sourceType: createChoiceSchema(SOURCE_TYPES),
    }),
    output: declareJson<Page<JournalListRow>>(),
  },
} satisfies Endpoints;
