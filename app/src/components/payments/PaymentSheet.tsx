import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { isPositive, type Money } from '@treuva/domain/money';
import { calculateExcess, type Transfer } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useRecordPaymentMutation } from '../../services/payments';
import { showSuccessToast, useConfirm } from '../common';
import { TransferSheet } from './TransferSheet';

export function PaymentSheet({
  invoice,
  onClose,
}: {
  invoice: InvoiceHeader;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [recordPayment] = useRecordPaymentMutation();

  function confirmOverpayment(excess: Money) {
    return confirm({
      title: t('payments.overpayment.title'),
      message: t('payments.overpayment.message', { excess, name: invoice.contactName }),
      confirmLabel: t('payments.overpayment.confirm'),
      cancelLabel: t('payments.overpayment.change'),
    });
  }

  async function submitPayment(transfer: Transfer) {
    const excess = calculateExcess(invoice, transfer.amount);
    const acceptOverpayment = isPositive(excess);
    if (acceptOverpayment && !(await confirmOverpayment(excess))) return;
    await recordPayment({ ...transfer, id: invoice.id, acceptOverpayment }).unwrap();
    onClose();
    showSuccessToast(t('payments.record.done'));
  }

  return (
    <TransferSheet
      title={t('payments.record.action')}
      defaultAmount={invoice.openAmount}
      amountHint={t('payments.record.hint', { amount: invoice.openAmount })}
      onSubmit={submitPayment}
      onClose={onClose}
    />
  );
}
