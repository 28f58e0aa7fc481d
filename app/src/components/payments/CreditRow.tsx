import type { Money } from '@treuva/domain/money';
import type { Transfer } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useRefundCreditMutation } from '../../services/payments';
import { Amount, Button, Fill, Row, showSuccessToast, Text } from '../common';
import { TransferSheet } from './TransferSheet';

export function CreditRow({ contactId, balance }: { contactId: string; balance: Money }) {
  const { t } = useTranslation();
  const canRefund = usePermission('payments.record');
  const sheet = useDisclosure();
  const [refundCredit] = useRefundCreditMutation();

  async function submitRefund(transfer: Transfer) {
    await refundCredit({ ...transfer, id: contactId }).unwrap();
    sheet.close();
    showSuccessToast(t('payments.refund.done'));
  }

  return (
    <Row>
      <Fill $gap={2} accessible>
        <Text variant="caption" color="secondary">
          {t('payments.credit.title')}
        </Text>
        <Amount value={balance} />
      </Fill>
      {canRefund && (
        <Button
          label={t('payments.refund.action')}
          variant="secondary"
          isCompact
          requiresServer
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <TransferSheet
          title={t('payments.refund.title')}
          defaultAmount={balance}
          amountHint={t('payments.refund.hint')}
          onSubmit={submitRefund}
          onClose={sheet.close}
        />
      )}
    </Row>
  );
}
