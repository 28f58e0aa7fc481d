import { skipToken } from '@reduxjs/toolkit/query/react';
import { isBooked, type Expense } from '@treuva/domain/expenses/expense';
import { isSameSupplier } from '@treuva/domain/expenses/suppliers';
import { useListExpensesInfiniteQuery } from '../../services/expenses';

/** Returns the latest booked expense of `supplier`. */
export function useLastExpense(supplier: string | null): Expense | undefined {
  const { currentData } = useListExpensesInfiniteQuery(supplier ? { q: supplier } : skipToken);
  if (!supplier) return undefined;
  return currentData?.pages[0]?.items.find(
    expense => isBooked(expense) && isSameSupplier(expense, { supplier, contactId: null }),
  );
}
