import type { CalendarDate } from '@treuva/domain/dates';
import type { VatRate } from '@treuva/domain/vatRates';
import type { ApiClient } from './apiClient';
import { createSentInvoice } from './sampleRecords';

export function sendInvoiceWithRates(
  client: ApiClient,
  issueDate: CalendarDate,
  ...netAmounts: [net: string, rate: VatRate][]
) {
  const lines = netAmounts.map(([unitPrice, vatRate]) => ({
    description: 'Supply',
    quantity: '1',
    unitPrice,
    vatRate,
  }));
  return createSentInvoice(client, { issueDate, lines });
}
