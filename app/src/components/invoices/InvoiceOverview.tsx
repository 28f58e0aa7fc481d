import type { Invoice } from '@treuva/domain/contract/invoices';
import { formatDate } from '@treuva/domain/dates';
import { isInvoiceOpen } from '@treuva/domain/invoices/changes';
import { listServiceDates } from '@treuva/domain/invoices/servicePeriod';
import { formatReference } from '@treuva/domain/swiss/reference';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Avatar, Card, Column, DetailRow, Divider, ListRow, Row, Text } from '../common';
import { DueText } from './DueText';
import { StatusChips } from './StatusChips';

export function InvoiceOverview({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contactId, contactName, issueDate, dueDate, reference } = invoice;
  const isOpen = isInvoiceOpen(invoice);

  return (
    <Card>
      <Row $justify="space-between" $gap={4} $wrap>
        <StatusChips invoice={invoice} />
        <DueText invoice={invoice} />
      </Row>
      <Column $gap={0} accessible>
        <Text color="secondary">{t(isOpen ? 'invoices.openAmount' : 'common.total')}</Text>
        <Amount
          variant="display"
          value={isOpen ? invoice.openAmount : invoice.total}
          color={invoice.status === 'overdue' ? 'danger' : 'default'}
        />
      </Column>
      <Column $gap={0}>
        <Divider />
        <ListRow
          title={contactName}
          leading={<Avatar name={contactName} />}
          onPress={() => navigation.navigate('ContactDetail', { contactId })}
        />
        <Divider />
      </Column>
      <Column $gap={8}>
        <DetailRow label={t('invoices.issueDate')}>
          {issueDate ? formatDate(issueDate) : t('invoices.dayOfSending')}
        </DetailRow>
        <DetailRow label={t('invoices.dueDate')}>{dueDate && formatDate(dueDate)}</DetailRow>
        <DetailRow label={t('invoices.serviceDate')}>
          {listServiceDates(invoice).map(formatDate).join(' – ')}
        </DetailRow>
        <DetailRow label={t('invoices.reference')}>
          {reference && formatReference(reference)}
        </DetailRow>
      </Column>
    </Card>
  );
}
