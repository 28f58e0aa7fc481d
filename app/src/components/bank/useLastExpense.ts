import { skipToken } from '@reduxjs/toolkit/query/react';
import { isBooked } from '@treuva/domain/expenses/expense';
import { isSameSupplier } from '@treuva/domain/expenses/suppliers';
import { useListExpensesInfiniteQuery } from '../../services/expenses';

/** Looks up the latest booked expense of `supplier`. */
export function useLastExpense(supplier: string | null) {
  const { currentData, isLoading } = useListExpensesInfiniteQuery(
    supplier ? { q: supplier } : skipToken,
  );
  const lastExpense = currentData?.pages[0]?.items.find(
    expense =>
      supplier && isBooked(expense) && isSameSupplier(expense, { supplier, contactId: null }),
  );
  return { lastExpense, isLoading };
}
