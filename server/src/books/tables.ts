import type { JournalRow } from '@treuva/domain/books/journal';
import type { LocalizedText } from '@treuva/domain/books/localizedText';
import type { Month } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';

/** The last row of a company's chain. Kept apart so that deleting final rows is detectable. */
export type JournalHead = Pick<JournalRow, 'sequence' | 'entryNo' | 'hash'>;

export interface BookTables {
  journalRows: JournalRow;
  /** A view with each journal row twice: under its debit account and under its credit account. */
  accountRows: JournalRow & { account: string; debit: Money; credit: Money };
  /** A company's own accounts, and its own names for accounts of the standard chart. */
  accounts: { companyId: string; number: string; names: LocalizedText };
  journalHeads: JournalHead & { companyId: string };
  /** Turnover per account and month, which reports read instead of the journal. */
  accountMonths: {
    companyId: string;
    account: string;
    month: Month;
    /** Opening balances count in the year's figures but in no month of the chart or forecast. */
    isOpening: boolean;
    debit: Money;
    credit: Money;
  };
}
