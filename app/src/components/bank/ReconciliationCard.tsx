import type { Reconciliation } from '@treuva/domain/contract/bank';
import { isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Text } from '../common';

export function ReconciliationCard({ reconciliation }: { reconciliation: Reconciliation }) {
  const { t } = useTranslation();
  const { date, closingBalance, bookBalance, reviewTotal, difference } = reconciliation;
  return (
    <Card>
      <Column $gap={2} $align="flex-start">
        <Text color="secondary">{t('bank.balance.closing', { date })}</Text>
        <Amount value={closingBalance} variant="title" />
      </Column>
      <Column $gap={4}>
        <DetailRow label={t('bank.balance.books')}>
          <Amount value={bookBalance} />
        </DetailRow>
        <DetailRow label={t('bank.balance.review')}>
          {!isZero(reviewTotal) && <Amount value={reviewTotal} />}
        </DetailRow>
        <DetailRow label={t('bank.balance.difference')}>
          {!isZero(difference) && <Amount value={difference} color="attention" />}
        </DetailRow>
      </Column>
      {isZero(difference) ? (
        <Text variant="label" color="good">
          {t(isZero(reviewTotal) ? 'bank.balance.agrees' : 'bank.balance.explained')}
        </Text>
      ) : (
        <Text variant="caption" color="secondary">
          {t('bank.balance.differenceHint')}
        </Text>
      )}
    </Card>
  );
}
