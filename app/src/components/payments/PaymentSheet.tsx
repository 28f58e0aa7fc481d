import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { isPositive } from '@treuva/domain/money';
import { calculateExcess, type Transfer } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useRecordPaymentMutation } from '../../services/payments';
import { showSuccessToast } from '../common';
import { TransferSheet } from './TransferSheet';
import { useConfirmOverpayment } from './useConfirmOverpayment';

export function PaymentSheet({
  invoice,
  onClose,
}: {
  invoice: InvoiceHeader;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const confirmOverpayment = useConfirmOverpayment(t('payments.overpayment.change'));
  const [recordPayment] = useRecordPaymentMutation();

  async function submitPayment(transfer: Transfer) {
    const excess = calculateExcess(invoice, transfer.amount);
    const acceptOverpayment = isPositive(excess);
    if (acceptOverpayment && !(await confirmOverpayment(excess, invoice.contactName))) return;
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
