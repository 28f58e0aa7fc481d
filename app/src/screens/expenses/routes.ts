import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type ExpenseRoutes = {
  Expenses: { status?: 'proposed' } | undefined;
  ExpenseDetail: { expenseId: string };
  ExpenseEditor: { expenseId?: string; documentId?: string } | undefined;
  ScanReceipt: undefined;
};

export const expenseScreens: ScreenDefinitions<ExpenseRoutes> = {};
