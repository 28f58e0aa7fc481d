import { expenseEndpoints } from '@treuva/domain/contract/expenses';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { bookExpense, createExpense } from './bookExpense';
import { reverseExpense, undoExpensePayment } from './corrections';
import { getExpense } from './expenseRows';
import { listExpenses, listRecentSuppliers } from './listExpenses';
import { payExpense } from './payExpense';
import { deleteExpense, updateExpense } from './proposals';
import { getExpenseSummary } from './summary';

export const expenseFeature: Feature = {
  routes: bindRoutes(expenseEndpoints, {
    listExpenses,
    getExpenseSummary,
    listRecentSuppliers,
    createExpense,
    getExpense,
    updateExpense,
    deleteExpense,
    bookExpense,
    payExpense,
    undoExpensePayment,
    reverseExpense,
  }),
};
