import type { Input } from '@treuva/domain/contract/endpoints';
import type { InvoiceLineInput } from '@treuva/domain/invoices/schemas';
import { generateEmail } from './accounts';
import type { ApiClient } from './apiClient';

/** Net 270.00, VAT 21.85, total 291.85. */
export const CONSULTING_LINE = {
  description: 'Consulting',
  quantity: '2',
  unitPrice: '150.00',
  discountPct: '10',
  vatRate: '8.1',
} satisfies InvoiceLineInput;

export function createCustomer(client: ApiClient, overrides: Input<'createContact'> = {}) {
  return client.call('createContact', {
    name: 'Keller Bau GmbH',
    email: generateEmail('customer'),
    address: { street: 'Marktgasse', buildingNumber: '28', zip: '3011', city: 'Bern' },
    ...overrides,
  });
}

/** Creates a customer too, unless `overrides.contactId` is given. */
export async function createDraft(
  client: ApiClient,
  overrides: Partial<Input<'createInvoice'>> = {},
) {
  const contactId = overrides.contactId ?? (await createCustomer(client)).id;
  return client.call('createInvoice', { lines: [CONSULTING_LINE], ...overrides, contactId });
}

export async function createSentInvoice(
  client: ApiClient,
  overrides: Partial<Input<'createInvoice'>> = {},
) {
  const { id } = await createDraft(client, overrides);
  return client.call('sendInvoice', { id });
}
