import type { Reconciliation } from '@treuva/domain/contract/bank';
import { isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useGetOpeningBalancesQuery } from '../../services/books';
import { Amount, Button, Card, Column, DetailRow, Text } from '../common';

function DifferenceHint() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = usePermission('books.write');
  const lacksOpeningBalances = useGetOpeningBalancesQuery().data?.date === null;
  return (
    <>
      <Text variant="caption" color="secondary">
        {t('bank.balance.differenceHint')}
      </Text>
      {canPost && lacksOpeningBalances && (
        <Button
          label={t('bank.balance.enterOpening')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('OpeningBalancesEditor')}
        />
      )}
    </>
  );
}

export function ReconciliationCard({ reconciliation }: { reconciliation: Reconciliation }) {
  const { t } = useTranslation();
  const { date, closingBalance, bookBalance, reviewTotal, difference } = reconciliation;
  // A line that is yet to be matched to its posting counts twice, so the difference is premature.
  const isReviewed = isZero(reviewTotal);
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
          {!isReviewed && <Amount value={reviewTotal} />}
        </DetailRow>
        <DetailRow label={t('bank.balance.difference')}>
          {isReviewed && !isZero(difference) && <Amount value={difference} color="attention" />}
        </DetailRow>
      </Column>
      {isZero(difference) && (
        <Text variant="label" color="good">
          {t(isReviewed ? 'bank.balance.agrees' : 'bank.balance.explained')}
        </Text>
      )}
      {isReviewed && !isZero(difference) && <DifferenceHint />}
    </Card>
  );
}
