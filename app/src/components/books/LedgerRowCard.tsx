import { applyNormalSign } from '@treuva/domain/books/accounts';
import { getCounterAccount, getBalanceChange } from '@treuva/domain/books/postings';
import type { LedgerRow } from '@treuva/domain/contract/reports';
import { formatAmount } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Card, Column, Fill, Row, Text, Touchable } from '../common';
import { EntryHeading } from './EntryCard';
import { useAccountLabel } from './useAccountName';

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
  const amount = applyNormalSign(account, getBalanceChange(row, account));
  return (
    <Touchable onPress={() => navigation.push('JournalEntry', { entryId: row.entryId })}>
      <Card>
        <Column $gap={4}>
          <EntryHeading rows={[row]} trailing={<Amount value={amount} showsCurrency={false} />} />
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
