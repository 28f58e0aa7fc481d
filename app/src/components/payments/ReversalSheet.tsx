import { paymentReversalSchema, type Payment } from '@treuva/domain/contract/payments';
import { useTranslation } from 'react-i18next';
import { useReversePaymentMutation } from '../../services/payments';
import { showSuccessToast, Text } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';

export function ReversalSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const [reversePayment] = useReversePaymentMutation();
  const form = useSchemaForm(paymentReversalSchema, { reason: '' });

  async function submitReversal({ reason }: { reason: string }) {
    await reversePayment({ id: payment.invoiceId, paymentId: payment.id, reason }).unwrap();
    onClose();
    showSuccessToast(t('payments.reverse.done'));
  }

  return (
    <FormSheet
      title={t('payments.reverse.action')}
      form={form}
      submitLabel={t('payments.reverse.action')}
      isDestructive
      onSubmit={submitReversal}
      onClose={onClose}
    >
      <Text color="secondary">
        {t('payments.reverse.message', { amount: payment.amount, date: payment.date })}
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('invoices.reasonHint')}
      />
    </FormSheet>
  );
}
