import { object } from 'yup';
import type { DateRange, Timestamp } from '../dates';
import type { Money } from '../money';
import { moneySchema } from '../schemas/decimals';
import {
  createChoiceSchema,
  dateRangeFields,
  emptyInputSchema,
  languageSchema,
  uuidSchema,
} from '../schemas/primitives';
import {
  VAT_FIGURES,
  ZERO_RATE_REASONS,
  type VatAmounts,
  type ZeroRateReason,
} from '../vat/figures';
import type { VatDeadline } from '../vat/periods';
import type { JournalListRow } from './books';
import { declareJson, EMPTY_OUTPUT, FILE_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';
import { TABLE_FORMATS } from './reports';

const VAT_FORMATS = ['xml', ...TABLE_FORMATS] as const;

/** `changed` is filed with other figures. `overlapping` shares days with another filed period. */
export type VatReturnStatus = 'running' | 'due' | 'filed' | 'changed' | 'overlapping';

export interface VatFiling extends DateRange {
  id: string;
  amounts: VatAmounts;
  /** The settlement. Null if there was nothing to post. */
  entryId: string | null;
  filedBy: string;
  filedAt: Timestamp;
}

export interface VatReturn extends VatDeadline, VatAmounts {
  status: VatReturnStatus;
  /** The number of invoices and entries whose turnover at 0% has no reason. */
  unassignedCount: number;
  /** The filings that overlap the period, oldest first. */
  filings: VatFiling[];
}

export interface VatPosting extends JournalListRow {
  /** What the row adds to the requested figure. */
  figureAmount: Money;
  zeroRateReason: ZeroRateReason | null;
}

const periodSchema = object({
  from: dateRangeFields.from.required('required'),
  to: dateRangeFields.to.required('required'),
});
const zeroRateReasonSchema = createChoiceSchema(ZERO_RATE_REASONS).required('required');

export const vatEndpoints = {
  getVatReturn: {
    method: 'GET',
    path: '/reports/vat',
    access: 'records.read',
    summary: 'Read the figures of the VAT return for a period.',
    input: periodSchema,
    output: declareJson<VatReturn>(),
  },
  listVatPostings: {
    method: 'GET',
    path: '/reports/vat/postings',
    access: 'records.read',
    summary: 'List the journal rows behind one figure of the VAT return, newest first.',
    input: periodSchema.shape({
      ...pageFields,
      figure: createChoiceSchema(VAT_FIGURES).required('required'),
    }),
    output: declareJson<Page<VatPosting>>(),
  },
  exportVatReturn: {
    method: 'GET',
    path: '/exports/vat',
    access: 'records.read',
    summary: 'Download the VAT return, by default as an eCH-0217 2.0 file.',
    input: periodSchema.shape({
      format: createChoiceSchema(VAT_FORMATS),
      language: languageSchema,
    }),
    output: FILE_OUTPUT,
  },
  getNextVatDeadline: {
    method: 'GET',
    path: '/vat/next-deadline',
    access: 'records.read',
    summary: 'Read the next period to file, which may still be running, and its due date.',
    input: emptyInputSchema,
    output: declareJson<VatDeadline>(),
  },
  setZeroRateReason: {
    method: 'PUT',
    path: '/vat/reasons/:entryId',
    access: 'books.write',
    summary:
      "Set why an entry's turnover at 0% is not taxed. It applies to the entry's whole invoice.",
    input: object({ entryId: uuidSchema.required('required'), reason: zeroRateReasonSchema }),
    output: EMPTY_OUTPUT,
  },
  assignZeroRateTurnover: {
    method: 'POST',
    path: '/vat/reasons',
    access: 'books.write',
    summary: "Give one reason to all of a period's turnover at 0% that has none.",
    input: periodSchema.shape({ reason: zeroRateReasonSchema }),
    output: EMPTY_OUTPUT,
  },
  fileVatReturn: {
    method: 'POST',
    path: '/vat/filings',
    access: 'periods.lock',
    summary: 'Mark a VAT return or its correction as filed, settle it and lock the period.',
    input: periodSchema.shape({
      /** The amount that the user confirmed. The call is rejected if the books now differ. */
      payableTax: moneySchema,
    }),
    output: declareJson<VatReturn>(),
  },
} satisfies Endpoints;
