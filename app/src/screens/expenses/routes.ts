import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { ExpenseDetailScreen } from './ExpenseDetailScreen';
import { ExpenseEditorScreen } from './ExpenseEditorScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { ScanReceiptScreen } from './ScanReceiptScreen';

export type ExpenseRoutes = {
  Expenses: { status?: 'proposed' } | undefined;
  ExpenseDetail: { expenseId: string };
  /** `expenseId` edits a proposal, or starts a new expense from any other one. */
  ExpenseEditor: { expenseId?: string; documentId?: string } | undefined;
  ScanReceipt: undefined;
};

export const expenseScreens: ScreenDefinitions<ExpenseRoutes> = {
  Expenses: { component: ExpensesScreen },
  ExpenseDetail: { component: ExpenseDetailScreen },
  ExpenseEditor: { component: ExpenseEditorScreen, isEditor: true },
  ScanReceipt: { component: ScanReceiptScreen, isEditor: true },
};
