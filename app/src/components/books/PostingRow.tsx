import type { Posting } from '@treuva/domain/books/postings';
import { formatPercentage } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Fill, Row, Text } from '../common';
import { useAccountLabel } from './useAccountName';

function PostingSide({ label, accountLabel }: { label: string; accountLabel: string }) {
  return (
    <Row $gap={4} $align="flex-start">
      <Text variant="caption" color="secondary" style={{ minWidth: 42, flexShrink: 0 }}>
        {label}
      </Text>
      <Text variant="caption">{accountLabel}</Text>
    </Row>
  );
}

export function PostingRow({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const getAccountLabel = useAccountLabel();
  return (
    <Row>
      <Fill $gap={2}>
        <PostingSide
          label={t('books.debit')}
          accountLabel={getAccountLabel(posting.debitAccount)}
        />
        <PostingSide
          label={t('books.credit')}
          accountLabel={getAccountLabel(posting.creditAccount)}
        />
      </Fill>
      <Column $gap={0} $align="flex-end">
        <Amount value={posting.amount} variant="label" showsCurrency={false} />
        {posting.vatRate !== null && (
          <Text variant="caption" color="secondary">
            {formatPercentage(posting.vatRate)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
