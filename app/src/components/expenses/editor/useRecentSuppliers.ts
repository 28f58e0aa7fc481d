import type { RecentSupplier } from '@treuva/domain/contract/expenses';
import { isSameSupplier } from '@treuva/domain/expenses/suppliers';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useSearchText } from '../../../hooks/useSearchText';
import { useListRecentSuppliersQuery } from '../../../services/expenses';
import type { ExpenseForm } from './expenseForm';

const MAX_COMPLETION_COUNT = 6;

interface RecentSuppliers {
  /** The entered supplier, if it has a booked expense. */
  knownSupplier: RecentSupplier | undefined;
  /** Empty once the entered name is a known supplier. */
  completions: RecentSupplier[];
}

export function useRecentSuppliers({ control }: ExpenseForm): RecentSuppliers {
  const [supplier, contactId] = useWatch({ control, name: ['supplier', 'contactId'] });
  const { q, setText } = useSearchText();
  useEffect(() => setText(supplier), [supplier, setText]);
  const { data } = useListRecentSuppliersQuery({ q, contactId: contactId ?? undefined });
  const candidates = data?.items ?? [];
  const match = candidates.find(candidate => isSameSupplier(candidate, { supplier, contactId }));
  return {
    knownSupplier: match,
    completions: match || contactId ? [] : candidates.slice(0, MAX_COMPLETION_COUNT),
  };
}
