import { cancellationSchema, type Invoice } from '@treuva/domain/contract/invoices';
import { isPositive, sumMoney } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useCancelInvoiceMutation } from '../../services/invoices';
import { Notice, showSuccessToast, Text } from '../common';
import { useSharePdf } from '../deliveries/useSharePdf';
import { FormSheet, SelectField, TextField, useSchemaForm } from '../form';

interface CancelSheetProps {
  invoice: Invoice;
  contactEmail?: string | null;
  onClose: () => void;
}

export function CancelSheet({ invoice, contactEmail, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const [cancelInvoice] = useCancelInvoiceMutation();
  const sharePdf = useSharePdf();
  const isIssued = invoice.number !== null;
  const form = useSchemaForm(cancellationSchema, {
    reason: '',
    notice: isIssued && contactEmail ? 'email' : null,
  });

  const effectivePayments = invoice.payments.filter(payment => !payment.reversedAt);
  const receivedAmount = sumMoney(effectivePayments.map(payment => payment.appliedAmount));
  const noticeOptions = [
    ...(contactEmail
      ? [{ value: 'email', label: t('invoices.cancel.byEmail'), description: contactEmail }]
      : []),
    { value: 'share', label: t('invoices.cancel.byShare') },
    { value: null, label: t('invoices.cancel.noNotice') },
  ];

  async function submitCancellation(values: InferType<typeof cancellationSchema>) {
    const { deliveries } = await cancelInvoice({ ...values, id: invoice.id }).unwrap();
    onClose();
    showSuccessToast(t('invoices.cancel.done'));
    const notice = deliveries.find(delivery => delivery.kind === 'cancellation');
    if (notice?.status === 'shared') await sharePdf({ deliveryId: notice.id });
  }

  return (
    <FormSheet
      title={t('invoices.cancel.action')}
      form={form}
      submitLabel={t('invoices.cancel.action')}
      isDestructive
      onSubmit={submitCancellation}
      onClose={onClose}
    >
      <Text color="secondary">
        {t(isIssued ? 'invoices.cancel.message' : 'invoices.cancel.draftMessage')}
      </Text>
      {isPositive(receivedAmount) && (
        <Notice message={t('invoices.cancel.credit', { amount: receivedAmount })} />
      )}
      {isIssued && (
        <SelectField
          control={form.control}
          name="notice"
          label={t('invoices.cancel.notice')}
          options={noticeOptions}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('invoices.optionalReason')}
        hint={t('invoices.reasonHint')}
      />
    </FormSheet>
  );
}
