import type { Expense } from '@treuva/domain/expenses/expense';
import { usePermission } from '../../../hooks/usePermission';
import {
  useBookExpenseMutation,
  useCreateExpenseMutation,
  useUpdateExpenseMutation,
} from '../../../services/expenses';
import { useConfirmedSave, type SaveFlags } from '../useConfirmedSave';
import type { ExpenseFormOutput } from './expenseForm';

interface SaveExpense {
  action: 'book' | 'propose' | 'update';
  /** Resolves to null if the user declines a warning. */
  saveExpense: (values: ExpenseFormOutput) => Promise<Expense | null>;
}

export function useSaveExpense(proposalId: string | undefined): SaveExpense {
  const canBook = usePermission('books.write');
  const saveWithConfirmation = useConfirmedSave();
  const [createExpense] = useCreateExpenseMutation();
  const [updateExpense] = useUpdateExpenseMutation();
  const [bookExpense] = useBookExpenseMutation();

  function sendRequest(input: ExpenseFormOutput & SaveFlags): Promise<Expense> {
    if (!proposalId) return createExpense(input).unwrap();
    const saveProposal = canBook ? bookExpense : updateExpense;
    return saveProposal({ ...input, id: proposalId }).unwrap();
  }

  const memberAction = proposalId ? 'update' : 'propose';
  return {
    action: canBook ? 'book' : memberAction,
    saveExpense: values => saveWithConfirmation(flags => sendRequest({ ...values, ...flags })),
  };
}
