import { bankExpenseSchema } from '@treuva/domain/contract/bank';
import { DEFAULT_EXPENSE_ACCOUNT } from '@treuva/domain/expenses/categories';
import type { Expense } from '@treuva/domain/expenses/expense';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useBookBankLineAsExpenseMutation } from '../../services/bank';
import { VatRateField } from '../books/VatRateField';
import { CategoryField } from '../expenses/CategoryField';
import { useConfirmedSave } from '../expenses/useConfirmedSave';
import { FormSheet, TextField, useSchemaForm } from '../form';
import { useCanCarryVat } from './useCanCarryVat';
import type { ResolutionSheetProps } from './useLineResolution';

/** A bank's text can be longer than an expense's description may be. */
const MAX_COPIED_TEXT_LENGTH = 140;

interface NewExpenseSheetProps extends ResolutionSheetProps {
  /** Supplies the category and VAT rate of a recurring payment. */
  lastExpense?: Expense;
}

export function NewExpenseSheet({ line, lastExpense, onResolve, onClose }: NewExpenseSheetProps) {
  const { t } = useTranslation();
  const [bookLine] = useBookBankLineAsExpenseMutation();
  const saveWithConfirmation = useConfirmedSave();
  const form = useSchemaForm(bankExpenseSchema, {
    supplier: line.counterparty ?? '',
    account: lastExpense?.account ?? DEFAULT_EXPENSE_ACCOUNT,
    // A statement does not show VAT, so none is claimed unless the user has chosen a rate.
    vatRate: lastExpense?.amounts.length === 1 ? lastExpense.amounts[0]?.vatRate : null,
    description: line.text?.slice(0, MAX_COPIED_TEXT_LENGTH) ?? '',
  });
  const { control } = form;
  const canCarryVat = useCanCarryVat(line, useWatch({ control, name: 'account' }));

  async function submitExpense(values: InferType<typeof bankExpenseSchema>) {
    const input = { ...values, id: line.id, vatRate: canCarryVat ? values.vatRate : null };
    const bookedLine = await saveWithConfirmation(({ acceptDuplicate }) =>
      bookLine({ ...input, acceptDuplicate }).unwrap(),
    );
    if (!bookedLine) return;
    onClose();
    onResolve(bookedLine);
  }

  return (
    <FormSheet
      title={t('bank.actions.expense')}
      form={form}
      submitLabel={t('bank.form.submit', { amount: line.amount })}
      onSubmit={submitExpense}
      onClose={onClose}
    >
      <TextField control={control} name="supplier" label={t('bank.form.supplier')} />
      <CategoryField control={control} name="account" />
      {canCarryVat && (
        <VatRateField control={control} name="vatRate" hint={t('bank.form.vatHint')} />
      )}
      <TextField control={control} name="description" label={t('bank.form.text')} />
    </FormSheet>
  );
}
