import type { Invoice } from '@treuva/domain/contract/invoices';
import { WRITE_OFF_ACCOUNTS, writeOffSchema } from '@treuva/domain/contract/payments';
import { isZero } from '@treuva/domain/money';
import { getDefaultWriteOffAccount } from '@treuva/domain/payments/writeOffs';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useWriteOffInvoiceMutation } from '../../services/payments';
import { showSuccessToast, Text } from '../common';
import { FormSheet, SegmentedField, TextField, useSchemaForm } from '../form';

export function WriteOffSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const [writeOffInvoice] = useWriteOffInvoiceMutation();
  const form = useSchemaForm(writeOffSchema, {
    account: getDefaultWriteOffAccount(invoice),
    reason: '',
  });
  const amount = invoice.openAmount;
  const accountOptions = WRITE_OFF_ACCOUNTS.map(value => ({
    value,
    label: t(`payments.writeOff.accounts.${value}`),
  }));

  async function submitWriteOff(values: InferType<typeof writeOffSchema>) {
    await writeOffInvoice({ ...values, id: invoice.id }).unwrap();
    onClose();
    showSuccessToast(t('payments.writeOff.done', { amount }));
  }

  return (
    <FormSheet
      title={t('payments.writeOff.action')}
      form={form}
      submitLabel={t('payments.writeOff.submit', { amount })}
      onSubmit={submitWriteOff}
      onClose={onClose}
    >
      <Text color="secondary">{t('payments.writeOff.message')}</Text>
      <SegmentedField
        control={form.control}
        name="account"
        label={t('payments.writeOff.account')}
        hint={isZero(invoice.vatTotal) ? undefined : t('payments.writeOff.vatHint')}
        options={accountOptions}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('invoices.optionalReason')}
        hint={t('invoices.reasonHint')}
      />
    </FormSheet>
  );
}
