import type { ReceiptField, ReceiptSuggestion } from '@treuva/domain/receipts/suggestion';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ExpenseForm } from './expenseForm';

export type ReadingWarnings = Partial<Record<ReceiptField, string>>;

export interface FieldGroupProps {
  form: ExpenseForm;
  warnings: ReadingWarnings;
}

/** Returns a warning for each value that is doubtful or was not found, until the user changes it. */
export function useReadingWarnings(
  { control }: ExpenseForm,
  suggestion: ReceiptSuggestion | null,
): ReadingWarnings {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control });
  if (!suggestion) return {};

  const getWarning = (field: ReceiptField, isEdited: boolean | undefined, isMissing = false) => {
    if (isEdited) return undefined;
    if (isMissing) return t('expenses.reading.notFound');
    return suggestion.doubtfulFields.includes(field) ? t('expenses.reading.doubtful') : undefined;
  };
  const editedAmounts = dirtyFields.amounts ?? [];
  return {
    supplier: getWarning('supplier', dirtyFields.supplier, !suggestion.supplier),
    date: getWarning('date', dirtyFields.date, !suggestion.date),
    total: getWarning(
      'total',
      editedAmounts.some(row => row?.gross),
      !suggestion.total,
    ),
    vat: getWarning(
      'vat',
      editedAmounts.some(row => row?.vatRate),
      suggestion.vat.length === 0,
    ),
    currency: getWarning('currency', dirtyFields.currency),
    dueDate: getWarning('dueDate', dirtyFields.dueDate),
    reference: getWarning('reference', dirtyFields.reference),
  };
}
