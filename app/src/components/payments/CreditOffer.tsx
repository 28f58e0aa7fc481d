import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { getMinMoney, isZero, ZERO } from '@treuva/domain/money';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useApplyCreditMutation, useGetCreditQuery } from '../../services/payments';
import { Button, Notice, useConfirm } from '../common';

/** Offers to settle an open invoice from its customer's credit, if there is any. */
export function CreditOffer({ invoice }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [applyCredit] = useApplyCreditMutation();
  const balance = useGetCreditQuery({ id: invoice.contactId }).currentData?.balance ?? ZERO;
  if (isZero(balance)) return null;

  async function confirmApplication() {
    const amount = getMinMoney(balance, invoice.openAmount);
    const isConfirmed = await confirm({
      title: t('payments.credit.confirm'),
      message: t('payments.credit.message', { amount }),
      confirmLabel: t('payments.credit.confirm'),
    });
    if (isConfirmed) await applyCredit({ id: invoice.id, amount });
  }

  return (
    <Notice
      icon={Wallet}
      message={t('payments.credit.available', { balance })}
      action={
        <Button
          label={t('payments.credit.apply')}
          variant="link"
          isCompact
          requiresServer
          onPress={confirmApplication}
        />
      }
    />
  );
}
