import { reasonSchema } from '@treuva/domain/books/schemas';
import { useTranslation } from 'react-i18next';
import {
  useReverseExpenseMutation,
  useUndoExpensePaymentMutation,
} from '../../../services/expenses';
import { showSuccessToast, Text } from '../../common';
import { FormSheet, TextField, useSchemaForm } from '../../form';

export type Correction = 'reverse' | 'undoPayment';

interface CorrectionSheetProps {
  expenseId: string;
  correction: Correction;
  onClose: () => void;
}

export function CorrectionSheet({ expenseId, correction, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const [reverseExpense] = useReverseExpenseMutation();
  const [undoExpensePayment] = useUndoExpensePaymentMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });

  async function saveCorrection({ reason }: { reason: string }) {
    const correctExpense = correction === 'reverse' ? reverseExpense : undoExpensePayment;
    await correctExpense({ id: expenseId, reason }).unwrap();
    showSuccessToast(t(`expenses.${correction}.done`));
    onClose();
  }

  const label = t(`expenses.${correction}.action`);
  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={label}
      isDestructive
      onSubmit={saveCorrection}
      onClose={onClose}
    >
      <Text color="secondary">{t(`expenses.${correction}.message`)}</Text>
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
