import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { isDeliveryInProgress } from '@treuva/domain/deliveries/resending';
import { useTranslation } from 'react-i18next';
import { useGetInvoiceQuery } from '../../services/invoices';
import { RowGroup, Section } from '../common';
import { DeliveryRow } from './DeliveryRow';

const SENDING_POLL_INTERVAL_MS = 1_000;
const RETRY_POLL_INTERVAL_MS = 10_000;

/** The state of each document that went to the customer. It polls while a mail is queued. */
export function DeliverySection({
  invoice,
}: {
  invoice: InvoiceHeader & { deliveries: Delivery[] };
}) {
  const { t } = useTranslation();
  const { id, deliveries } = invoice;
  useGetInvoiceQuery(
    { id },
    {
      skip: !deliveries.some(delivery => delivery.status === 'queued'),
      pollingInterval: deliveries.some(isDeliveryInProgress)
        ? SENDING_POLL_INTERVAL_MS
        : RETRY_POLL_INTERVAL_MS,
    },
  );

  if (deliveries.length === 0) return null;
  return (
    <Section title={t('deliveries.title')}>
      <RowGroup>
        {deliveries.map(delivery => (
          <DeliveryRow key={delivery.id} delivery={delivery} invoice={invoice} />
        ))}
      </RowGroup>
    </Section>
  );
}
