import { applyNormalSign } from '@treuva/domain/books/accounts';
import { subtractMoney } from '@treuva/domain/money';
import type { AccountMovement } from '@treuva/domain/reports/balances';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Divider } from '../common';
import { useReportLabel } from '../reports/useReportLabel';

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
