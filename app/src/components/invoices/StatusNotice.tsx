import type { Invoice } from '@treuva/domain/contract/invoices';
import { isPositive } from '@treuva/domain/money';
import { hasOnlyFeesOpen, MAX_REMINDER_LEVEL } from '@treuva/domain/reminders/reminders';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** Explains a state that the status chips alone do not. The first match wins. */
export function StatusNotice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { status, writtenOffAmount } = invoice;
  if (status === 'draft' && invoice.isConflictCopy)
    return <Notice tone="attention" message={t('invoices.notices.conflictCopy')} />;
  if (status === 'cancelled')
    return <Notice icon={Lock} tone="neutral" message={t('invoices.notices.cancelled')} />;
  if (status === 'paid' && isPositive(writtenOffAmount)) {
    const message = t('invoices.notices.writtenOff', { amount: writtenOffAmount });
    return <Notice icon={Lock} tone="neutral" message={message} />;
  }
  if (status === 'paid')
    return <Notice icon={Lock} tone="good" message={t('invoices.notices.paid')} />;
  if (invoice.deliveries.at(-1)?.status === 'failed')
    return <Notice tone="danger" message={t('invoices.notices.deliveryFailed')} />;
  if (hasOnlyFeesOpen(invoice)) return <Notice message={t('invoices.notices.onlyFeesOpen')} />;
  if (invoice.reminderLevel === MAX_REMINDER_LEVEL)
    return <Notice tone="attention" message={t('invoices.notices.lastReminder')} />;
  return invoice.isCarriedOver ? <Notice message={t('invoices.carryOver.notice')} /> : null;
}
