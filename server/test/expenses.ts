import type { ApiClient } from '../../dev/apiClient';

/** Office supplies for CHF 100.00 plus 8.1% VAT, paid by bank today. */
export function createExpense(client: ApiClient, overrides = {}) {
  return client.call('createExpense', {
    supplier: 'Papeterie Müller AG',
    account: '6500',
    amounts: [{ gross: '108.10', vatRate: '8.1' }],
    ...overrides,
  });
}
