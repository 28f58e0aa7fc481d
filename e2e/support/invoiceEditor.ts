import type { Page } from '@playwright/test';
import { createOwner } from '../../dev/accounts';
import { createCustomer } from '../../dev/sampleRecords';
import { tapButton } from './actions';

/** Creates a company with the customer "Keller Bau GmbH" and the item "Consulting". */
export async function createInvoicingCompany(server, overrides = {}) {
  const owner = await createOwner(server, overrides.company);
  const customer = await createCustomer(owner, overrides.customer);
  const item = await owner.call('createItem', {
    name: 'Consulting',
    unit: 'hour',
    unitPriceChf: '150.00',
    discountPct: '10',
    vatRate: '8.1',
    ...overrides.item,
  });
  return { owner, customer, item };
}

/** From Home, opens a new invoice for the customer and adds the item or variant `optionName`. */
export async function startInvoice(page: Page, optionName = /^Consulting/) {
  for (const name of ['Create', 'New invoice', /Keller Bau GmbH/, 'Add item', optionName]) {
    await tapButton(page, name);
  }
}

export async function listInvoices(client) {
  const { items } = await client.call('listInvoices', {});
  return Promise.all(items.map(({ id }) => client.call('getInvoice', { id })));
}
