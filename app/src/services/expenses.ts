import type { FailureCode } from '../api/requestError';
import { baseService, defineList, defineMutation, defineQuery } from './baseService';

/** useConfirmedSave() answers these with a question. */
const handledCodes: FailureCode[] = [
  'duplicate_expense',
  'document_already_booked',
  'period_locked',
];

export const {
  useListExpensesInfiniteQuery,
  useGetExpenseSummaryQuery,
  useListRecentSuppliersQuery,
  useGetExpenseQuery,
  useCreateExpenseMutation,
  useUpdateExpenseMutation,
  useDeleteExpenseMutation,
  useBookExpenseMutation,
  usePayExpenseMutation,
  useUndoExpensePaymentMutation,
  useReverseExpenseMutation,
} = baseService.injectEndpoints({
  endpoints: build => ({
    listExpenses: defineList(build, 'listExpenses'),
    getExpenseSummary: defineQuery(build, 'getExpenseSummary'),
    listRecentSuppliers: defineQuery(build, 'listRecentSuppliers'),
    getExpense: defineQuery(build, 'getExpense'),
    createExpense: defineMutation(build, 'createExpense', { handledCodes }),
    updateExpense: defineMutation(build, 'updateExpense', { handledCodes }),
    deleteExpense: defineMutation(build, 'deleteExpense'),
    bookExpense: defineMutation(build, 'bookExpense', { handledCodes }),
    payExpense: defineMutation(build, 'payExpense'),
    undoExpensePayment: defineMutation(build, 'undoExpensePayment'),
    reverseExpense: defineMutation(build, 'reverseExpense'),
  }),
});
