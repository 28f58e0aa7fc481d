import type { Payment } from '@treuva/domain/contract/payments';
import { useTranslation } from 'react-i18next';
import { useReversePaymentMutation } from '../../services/payments';
import { showSuccessToast } from '../common';
import { ReasonSheet } from '../form';

export function ReversalSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const [reversePayment] = useReversePaymentMutation();

  async function submitReversal(reason: string) {
    await reversePayment({ id: payment.invoiceId, paymentId: payment.id, reason }).unwrap();
    onClose();
    showSuccessToast(t('payments.reverse.done'));
  }

  return (
    <ReasonSheet
      title={t('payments.reverse.action')}
      message={t('payments.reverse.message', { amount: payment.amount, date: payment.date })}
      hint={t('invoices.reasonHint')}
      onSubmit={submitReversal}
      onClose={onClose}
    />
  );
}
