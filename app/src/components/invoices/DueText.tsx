import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { countDaysBetween } from '@treuva/domain/dates';
import { isInvoiceOpen } from '@treuva/domain/invoices/changes';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Text } from '../common';

/** The days until or since the due date of an open invoice. */
export function DueText({ invoice }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!invoice.dueDate || !isInvoiceOpen(invoice)) return null;

  const remainingDays = countDaysBetween(today, invoice.dueDate);
  if (remainingDays < 0) {
    return (
      <Text variant="caption" color="danger">
        {t('invoices.due.late', { count: -remainingDays })}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="secondary">
      {remainingDays === 0
        ? t('invoices.due.today')
        : t('invoices.due.inDays', { count: remainingDays })}
    </Text>
  );
}
