import { object } from 'yup';
import type { JournalRow } from '../books/journal';
import type { LocalizedText } from '../books/localizedText';
import type { OpeningBalance } from '../books/openingBalances';
import { SOURCE_TYPES, type PostingKind } from '../books/postings';
import {
  accountMoveSchema,
  accountSchema,
  lockSchema,
  manualCorrectionSchema,
  manualEntrySchema,
  openingBalancesSchema,
  reasonSchema,
  reopenSchema,
} from '../books/schemas';
import type { Verification } from '../books/verification';
import type { CalendarDate } from '../dates';
import type { Voucher } from '../documents/document';
import {
  accountNumberSchema,
  createChoiceSchema,
  dateRangeFields,
  emptyInputSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import type { Company } from './company';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

/** For the calls that read the whole journal. */
export const JOURNAL_SCAN_TIMEOUT_MS = 300_000;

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
  /** `kind`, except on the VAT row of a fee or write-off, where it is the kind of the net row. */
  netKind: PostingKind;
}

export interface JournalEntry {
  id: string;
  /** In posting order. */
  rows: [JournalListRow, ...JournalListRow[]];
  createdByName: string;
  vouchers: Voucher[];
}

export interface OpeningBalances {
  /** Null while there are none. */
  date: CalendarDate | null;
  balances: OpeningBalance[];
}

export const bookEndpoints = {
  listAccounts: {
    method: 'GET',
    path: '/accounts',
    access: 'records.read',
    summary:
      'Read the chart of accounts, ordered by number. Without VAT registration, VAT accounts that have no postings are left out.',
    input: emptyInputSchema,
    output: declareJson<Page<Account>>(),
  },
  createAccount: {
    method: 'POST',
    path: '/accounts',
    access: 'books.write',
    summary: 'Add an account to the chart.',
    input: accountSchema,
    output: declareJson<Account>(),
  },
  renameAccount: {
    method: 'PATCH',
    path: '/accounts/:number',
    access: 'books.write',
    summary: 'Replace the names of an account.',
    input: accountSchema,
    output: declareJson<Account>(),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/accounts/:number',
    access: 'books.write',
    summary: 'Delete a custom account that has no postings.',
    input: accountSchema.pick(['number']),
    output: EMPTY_OUTPUT,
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
      correctsEntryId: uuidSchema,
      account: accountNumberSchema,
      sourceType: createChoiceSchema(SOURCE_TYPES),
    }),
    output: declareJson<Page<JournalListRow>>(),
  },
  getJournalEntry: {
    method: 'GET',
    path: '/journal/:id',
    access: 'records.read',
    summary: 'Read the entry whose rows have this entryId.',
    input: idInputSchema,
    output: declareJson<JournalEntry>(),
  },
  createManualEntry: {
    method: 'POST',
    path: '/journal',
    access: 'books.write',
    summary: 'Post a manual entry. An amount with a vatRate includes VAT.',
    input: manualEntrySchema,
    output: declareJson<JournalEntry>(),
  },
  correctManualEntry: {
    method: 'POST',
    path: '/journal/:id/correct',
    access: 'postings.correct',
    summary: 'Reverse a manual entry and post its replacement, which is returned.',
    input: manualCorrectionSchema.concat(idInputSchema),
    output: declareJson<JournalEntry>(),
  },
  reverseManualEntry: {
    method: 'POST',
    path: '/journal/:id/reverse',
    access: 'postings.correct',
    summary: 'Reverse a manual entry and return the reversal.',
    input: reasonSchema.concat(idInputSchema),
    output: declareJson<JournalEntry>(),
  },
  moveEntryAccount: {
    method: 'POST',
    path: '/journal/:id/move',
    access: 'postings.correct',
    summary:
      'Reverse the revenue or expense rows of an automatic entry and re-enter them on another account.',
    input: accountMoveSchema.concat(idInputSchema),
    output: declareJson<JournalEntry>(),
  },
  getOpeningBalances: {
    method: 'GET',
    path: '/books/opening-balances',
    access: 'records.read',
    summary: 'Read the opening balances, as debit minus credit.',
    input: emptyInputSchema,
    output: declareJson<OpeningBalances>(),
  },
  setOpeningBalances: {
    method: 'PUT',
    path: '/books/opening-balances',
    access: 'books.write',
    summary: 'Post opening balances against 9100, reversing the previous ones.',
    input: openingBalancesSchema,
    output: declareJson<OpeningBalances>(),
  },
  lockPeriod: {
    method: 'POST',
    path: '/books/lock',
    access: 'periods.lock',
    summary: 'Move the lock date forward, at most to today.',
    input: lockSchema,
    output: declareJson<Company>(),
  },
  reopenPeriod: {
    method: 'POST',
    path: '/books/reopen',
    access: 'periods.reopen',
    summary: 'Move the lock date back or remove it.',
    input: reopenSchema,
    output: declareJson<Company>(),
  },
  verifyBooks: {
    method: 'GET',
    path: '/books/verification',
    access: 'records.read',
    summary: 'Recompute the hash chain, the monthly balances and the open items.',
    input: emptyInputSchema,
    output: declareJson<Verification>(),
    timeoutMs: JOURNAL_SCAN_TIMEOUT_MS,
  },
} satisfies Endpoints;
