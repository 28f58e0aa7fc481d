import { useTranslation } from 'react-i18next';
import {
  useReverseExpenseMutation,
  useUndoExpensePaymentMutation,
} from '../../../services/expenses';
import { showSuccessToast } from '../../common';
import { ReasonSheet } from '../../form';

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

  async function saveCorrection(reason: string) {
    const correctExpense = correction === 'reverse' ? reverseExpense : undoExpensePayment;
    await correctExpense({ id: expenseId, reason }).unwrap();
    showSuccessToast(t(`expenses.${correction}.done`));
    onClose();
  }

  return (
    <ReasonSheet
      title={t(`expenses.${correction}.action`)}
      message={t(`expenses.${correction}.message`)}
      onSubmit={saveCorrection}
      onClose={onClose}
    />
  );
}
