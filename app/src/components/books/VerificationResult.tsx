import type { BookDifference, Verification } from '@treuva/domain/books/verification';
import { formatTimestamp, getMonthRange } from '@treuva/domain/dates';
import { formatAmount } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Card, Column, DetailRow, Notice, Text } from '../common';

function DifferenceNotice({ difference }: { difference: BookDifference }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const period = difference.type === 'monthly_balance' ? getMonthRange(difference.month) : {};
  return (
    <>
      <Notice
        tone="danger"
        title={t('books.verify.failed')}
        message={t(`books.verify.differences.${difference.type}`, { replace: difference })}
      />
      <Text color="secondary">{t('books.verify.failedAdvice')}</Text>
      {difference.type === 'altered_row' && (
        <Button
          label={t('books.verify.showEntry')}
          variant="secondary"
          onPress={() => navigation.push('JournalEntry', { entryId: difference.entryId })}
        />
      )}
      {(difference.type === 'monthly_balance' || difference.type === 'open_items') && (
        <Button
          label={t('books.verify.showAccount')}
          variant="secondary"
          onPress={() =>
            navigation.push('AccountLedger', { account: difference.account, ...period })
          }
        />
      )}
      {difference.type === 'open_invoice' && (
        <Button
          label={t('books.verify.showInvoice')}
          variant="secondary"
          onPress={() => navigation.push('InvoiceDetail', { invoiceId: difference.invoiceId })}
        />
      )}
    </>
  );
}

export function VerificationResult({ verification }: { verification: Verification }) {
  const { t } = useTranslation();
  const { difference, verifiedAt, rowCount, headHash } = verification;
  if (difference) return <DifferenceNotice difference={difference} />;
  return (
    <>
      <Notice tone="good" title={t('books.verify.passed')} message={formatTimestamp(verifiedAt)} />
      <Card>
        <DetailRow label={t('books.verify.rowCount')}>{formatAmount(String(rowCount))}</DetailRow>
        {rowCount > 0 && (
          <Column $gap={4}>
            <Text color="secondary">{t('books.verify.checksum')}</Text>
            <Text variant="label" selectable>
              {headHash}
            </Text>
            <Text variant="caption" color="secondary">
              {t('books.verify.checksumHint')}
            </Text>
          </Column>
        )}
      </Card>
    </>
  );
}
