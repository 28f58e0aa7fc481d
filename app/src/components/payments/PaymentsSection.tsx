import type { Payment } from '@treuva/domain/contract/payments';
import { formatDate } from '@treuva/domain/dates';
import { formatChf, isPositive, subtractMoney } from '@treuva/domain/money';
import Banknote from 'lucide-react-native/icons/banknote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, IconTile, ListRow, RowGroup, Section } from '../common';
import { ReversalSheet } from './ReversalSheet';

function PaymentRow({ payment, onReverse }: { payment: Payment; onReverse?: () => void }) {
  const { t } = useTranslation();
  const isFromCredit = payment.method === 'credit';
  const excess = subtractMoney(payment.amount, payment.appliedAmount);
  const details = [
    formatDate(payment.date),
    isFromCredit && t('payments.fromCredit'),
    isPositive(excess) && t('payments.excess', { excess }),
    payment.note,
  ];
  const reverseButton = onReverse && (
    <IconButton
      icon={Undo2}
      label={t('payments.reverse.action')}
      requiresServer
      onPress={onReverse}
    />
  );
  return (
    <ListRow
      title={formatChf(payment.amount)}
      titleColor={payment.reversedAt ? 'secondary' : 'default'}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <IconTile
          icon={isFromCredit ? Wallet : Banknote}
          tone={payment.reversedAt ? 'neutral' : 'good'}
        />
      }
      trailing={payment.reversedAt ? <Chip label={t('payments.reversed')} /> : reverseButton}
    />
  );
}

export function PaymentsSection({
  payments,
  canReverse,
}: {
  payments: Payment[];
  canReverse: boolean;
}) {
  const { t } = useTranslation();
  const [paymentToReverse, setPaymentToReverse] = useState<Payment | null>(null);
  if (payments.length === 0) return null;
  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            onReverse={canReverse ? () => setPaymentToReverse(payment) : undefined}
          />
        ))}
      </RowGroup>
      {paymentToReverse && (
        <ReversalSheet payment={paymentToReverse} onClose={() => setPaymentToReverse(null)} />
      )}
    </Section>
  );
}
