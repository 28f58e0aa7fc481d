import type { Money } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../common';

/** Returns a function that asks whether `excess` may become the customer's credit. */
export function useConfirmOverpayment(cancelLabel?: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (excess: Money, customerName: string): Promise<boolean> =>
    confirm({
      title: t('payments.overpayment.title'),
      message: t('payments.overpayment.message', { excess, name: customerName }),
      confirmLabel: t('payments.overpayment.confirm'),
      cancelLabel,
    });
}
