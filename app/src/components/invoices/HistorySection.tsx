import type { InvoiceEvent } from '@treuva/domain/contract/invoices';
import { formatTimestamp } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useActivityText } from '../activity/useActivityText';
import { ListRow, RowGroup, Section } from '../common';

function EventRow({ event }: { event: InvoiceEvent }) {
  const getActivityText = useActivityText();
  // The subject is this invoice's number, which the screen's title already shows.
  const { subject, ...details } = event.details;
  const { sentence, detail } = getActivityText({ ...event, details });
  const subtitleLines = [detail, formatTimestamp(event.createdAt)].filter(Boolean);
  return <ListRow title={sentence} subtitle={subtitleLines.join('\n')} />;
}

export function HistorySection({ history }: { history: InvoiceEvent[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('invoices.history')}>
      <RowGroup>
        {history.map((event, index) => (
          <EventRow key={index} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
}
