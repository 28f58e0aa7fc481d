import type { KnownEntry } from '@treuva/domain/bank/identity';
import type { BankLine } from '@treuva/domain/bank/line';
import type { CalendarDate } from '@treuva/domain/dates';
import type { Money } from '@treuva/domain/money';
import type { GeneratedAlways } from 'kysely';

export interface LineRow extends Omit<BankLine, 'entryId'> {
  companyId: string;
  bankEntryId: string;
  /** The index in the bank entry's details. */
  position: number;
  /**
   * The earliest date to post on. After a reversal it is the reversal's date, so that account 1020
   * holds the money once on every day.
   */
  postingDate: CalendarDate;
  /** The `sourceId` of the journal rows that book the line. */
  sourceId: string | null;
}

export interface BankTables {
  bankEntries: KnownEntry & { companyId: string; sequence: GeneratedAlways<number> };
  bankLines: LineRow & { sequence: GeneratedAlways<number> };
  /** The latest closing balance of each CHF account. */
  bankBalances: { companyId: string; account: string; date: CalendarDate; amount: Money };
}
