import { applyNormalSign } from '@treuva/domain/books/accounts';
import { getCounterAccount, getSignedAmount } from '@treuva/domain/books/postings';
import type { LedgerRow } from '@treuva/domain/contract/reports';
import { formatAmount, subtractMoney } from '@treuva/domain/money';
import type { AccountMovement } from '@treuva/domain/reports/balances';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Card, Column, DetailRow, Divider, Fill, Row, Text, Touchable } from '../common';
import { useReportLabel } from '../reports/useReportLabel';
import { EntryHeading } from './EntryCard';
import { useAccountLabel } from './useAccountName';

export function LedgerSummaryCard({
  account,
  movement,
}: {
  account: string;
  movement: AccountMovement;
}) {
  const { t } = useTranslation();
  const getLabel = useReportLabel();
  const { openingBalance, debit, credit, closingBalance } = movement;
  return (
    <Card $tone="brand">
      <DetailRow label={getLabel('openingBalance')}>
        <Amount value={applyNormalSign(account, openingBalance)} variant="body" />
      </DetailRow>
      <DetailRow label={t('books.ledger.periodTotal')}>
        <Amount value={applyNormalSign(account, subtractMoney(debit, credit))} />
      </DetailRow>
      <Divider />
      <DetailRow label={getLabel('closingBalance')} isTotal>
        <Amount value={applyNormalSign(account, closingBalance)} variant="heading" />
      </DetailRow>
    </Card>
  );
}

export const LedgerRowCard = memo(function LedgerRowCard({
  account,
  row,
}: {
  account: string;
  row: LedgerRow;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getAccountLabel = useAccountLabel();
  return (
    <Touchable onPress={() => navigation.push('JournalEntry', { entryId: row.entryId })}>
      <Card>
        <Column $gap={4}>
          <Row>
            <Fill>
              <EntryHeading rows={[row]} />
            </Fill>
            <Amount
              value={applyNormalSign(account, getSignedAmount(row, account))}
              showsCurrency={false}
            />
          </Row>
          <Row $align="flex-start">
            <Fill>
              <Text variant="caption" color="secondary">
                {getAccountLabel(getCounterAccount(row, account))}
              </Text>
            </Fill>
            <Text variant="caption" color="secondary">
              {t('books.balance')} {formatAmount(applyNormalSign(account, row.balance))}
            </Text>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});
