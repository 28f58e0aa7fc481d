import { getAccountPair } from '@treuva/domain/bank/line';
import { ACCOUNTS } from '@treuva/domain/books/accounts';
import { getAbsoluteMoney, isNegative, isZero } from '@treuva/domain/money';
import type { Transfer } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useCreateManualEntryMutation } from '../../services/books';
import { Button, Card, OfflineHint, showSuccessToast, Text } from '../common';
import { TransferSheet } from '../payments/TransferSheet';
import { useVatLabel } from './useVatLabel';
import { useVatSettlementBalance } from './useVatSettlementBalance';

/** What is still to be paid or refunded for the filed returns. It is hidden once that is zero. */
export function SettlementCard() {
  const { t } = useTranslation();
  const getLabel = useVatLabel();
  const sheet = useDisclosure();
  const canPost = usePermission('books.write');
  const balance = useVatSettlementBalance();
  const [createManualEntry] = useCreateManualEntryMutation();
  if (isZero(balance)) return null;

  const direction = isNegative(balance) ? 'debit' : 'credit';
  const openAmount = getAbsoluteMoney(balance);
  const actionLabel = t(`vat.settlement.actions.${direction}`);

  async function submitTransfer({ amount, date, note }: Transfer) {
    await createManualEntry({
      date,
      note: note ?? getLabel('title'),
      rows: [{ ...getAccountPair(direction, ACCOUNTS.vatSettlement), amount }],
    }).unwrap();
    sheet.close();
    showSuccessToast(t('payments.record.done'));
  }

  return (
    <Card $tone="brand">
      <Text>{t(`vat.settlement.${direction}`, { amount: openAmount })}</Text>
      {canPost && (
        <>
          <OfflineHint />
          <Button
            label={actionLabel}
            variant="secondary"
            isCompact
            requiresServer
            onPress={sheet.open}
          />
        </>
      )}
      {sheet.isOpen && (
        <TransferSheet
          title={actionLabel}
          defaultAmount={openAmount}
          amountHint={t('vat.settlement.hint')}
          onSubmit={submitTransfer}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}
