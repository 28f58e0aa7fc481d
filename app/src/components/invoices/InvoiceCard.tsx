import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { formatDate } from '@treuva/domain/dates';
import { isInvoiceOpen } from '@treuva/domain/invoices/changes';
import { isGreaterThan } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Card, Column, Fill, Row, Text, Touchable } from '../common';
import { DueText } from './DueText';
import { StatusChips } from './StatusChips';

interface InvoiceCardProps {
  invoice: InvoiceHeader;
  /** If false, the invoice's number is the title. */
  showsCustomer?: boolean;
}

export const InvoiceCard = memo(function InvoiceCard({
  invoice,
  showsCustomer = true,
}: InvoiceCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { number, issueDate, total } = invoice;
  const amount = isInvoiceOpen(invoice) ? invoice.openAmount : total;
  const title = showsCustomer ? invoice.contactName : (number ?? t('invoices.draftTitle'));
  const caption = [showsCustomer && number, issueDate && formatDate(issueDate)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}>
      <Card>
        <Row $align="flex-start" $gap={12}>
          <Fill $gap={2}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {caption ? (
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            ) : null}
          </Fill>
          <Column $gap={2} $align="flex-end">
            <Amount value={amount} color={invoice.status === 'overdue' ? 'danger' : 'default'} />
            {isGreaterThan(total, amount) && (
              <Text variant="caption" color="secondary">
                {t('invoices.ofTotal', { total })}
              </Text>
            )}
          </Column>
        </Row>
        <Row $justify="space-between" $gap={4} $wrap>
          <StatusChips invoice={invoice} />
          <DueText invoice={invoice} />
        </Row>
      </Card>
    </Touchable>
  );
});
