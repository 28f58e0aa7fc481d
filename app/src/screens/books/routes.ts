import type { DateRange } from '@treuva/domain/dates';
import type { EntryTemplate } from '../../components/books/manualEntryValues';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { AccountLedgerScreen } from './AccountLedgerScreen';
import { AccountsScreen } from './AccountsScreen';
import { AgedReceivablesScreen } from './AgedReceivablesScreen';
import { BalanceSheetScreen } from './BalanceSheetScreen';
import { BooksScreen } from './BooksScreen';
import { EntryCorrectionScreen } from './EntryCorrectionScreen';
import { IncomeStatementScreen } from './IncomeStatementScreen';
import { JournalEntryScreen } from './JournalEntryScreen';
import { JournalScreen } from './JournalScreen';
import { ManualEntryScreen } from './ManualEntryScreen';
import { OpeningBalancesScreen } from './OpeningBalancesScreen';
import { TrialBalanceScreen } from './TrialBalanceScreen';
import { VerifyBooksScreen } from './VerifyBooksScreen';

export type BookRoutes = {
  Books: undefined;
  Journal: undefined;
  JournalEntry: { entryId: string };
  Accounts: undefined;
  AccountLedger: { account: string } & Partial<DateRange>;
  ManualEntryEditor: { template: EntryTemplate } | undefined;
  EntryCorrection: { entryId: string };
  OpeningBalancesEditor: undefined;
  IncomeStatement: undefined;
  BalanceSheet: undefined;
  TrialBalance: undefined;
  AgedReceivables: undefined;
  VerifyBooks: undefined;
};

export const bookScreens: ScreenDefinitions<BookRoutes> = {
  Books: { component: BooksScreen },
  Journal: { component: JournalScreen },
  JournalEntry: { component: JournalEntryScreen },
  Accounts: { component: AccountsScreen },
  AccountLedger: { component: AccountLedgerScreen },
  ManualEntryEditor: { component: ManualEntryScreen, isEditor: true },
  EntryCorrection: { component: EntryCorrectionScreen, isEditor: true },
  OpeningBalancesEditor: { component: OpeningBalancesScreen, isEditor: true },
  IncomeStatement: { component: IncomeStatementScreen },
  BalanceSheet: { component: BalanceSheetScreen },
  TrialBalance: { component: TrialBalanceScreen },
  AgedReceivables: { component: AgedReceivablesScreen },
  VerifyBooks: { component: VerifyBooksScreen },
};
