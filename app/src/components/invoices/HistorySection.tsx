import type { InvoiceEvent } from '@treuva/domain/contract/invoices';
import { formatTimestamp } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../common';
import { formatReminderLevel } from '../reminders/reminderLevel';

function EventRow({ event }: { event: InvoiceEvent }) {
  const { t } = useTranslation();
  const { amount, level, reason } = event.details;
  const author = `${event.createdByName} · ${formatTimestamp(event.createdAt)}`;
  return (
    <ListRow
      title={t(`invoices.history.${event.type}`, {
        amount,
        reminder: level && formatReminderLevel(level),
      })}
      subtitle={reason ? `${reason}\n${author}` : author}
    />
  );
}

export function HistorySection({ history }: { history: InvoiceEvent[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('invoices.history.title')}>
      <RowGroup>
        {history.map((event, index) => (
          <EventRow key={index} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
}
