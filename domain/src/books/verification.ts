import type { Month, Timestamp } from '../dates';
import type { Money } from '../money';

interface AmountDifference {
  account: string;
  /** What the journal rows add up to. */
  journalAmount: Money;
  /** What the monthly balance or the open items say. */
  recordedAmount: Money;
}

export type BookDifference =
  | { type: 'altered_row'; sequence: number; entryId: string; entryNo: number }
  | { type: 'missing_row'; sequence: number }
  | { type: 'head'; sequence: number }
  | ({ type: 'monthly_balance'; month: Month } & AmountDifference)
  | ({ type: 'open_invoice'; invoiceId: string; invoiceNumber: string | null } & AmountDifference)
  | ({ type: 'open_items' } & AmountDifference);

export interface Verification {
  verifiedAt: Timestamp;
  rowCount: number;
  /** The hash of the last row. Kept elsewhere, it exposes a later rewrite of the whole chain. */
  headHash: string;
  /** The first difference found. Null if the books are consistent. */
  difference: BookDifference | null;
}
