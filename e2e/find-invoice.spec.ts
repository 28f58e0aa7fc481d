import { createOwner } from '../dev/accounts';
import { createCustomer, createSentInvoice } from '../dev/sampleRecords';
import { getButton, openTab, tapButton, tapFilter } from './support/actions';
import { expect, test } from './support/fixtures';
import { createOverdueInvoice } from './support/invoices';

test('the list narrows by search, customer and status', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { id: contactId } = await createCustomer(owner, { name: 'Bäckerei Müller' });
  await createOverdueInvoice(owner, { contactId });
  await createSentInvoice(owner, { contactId });
  await createOverdueInvoice(owner);
  await openApp(owner);
  await openTab(page, 'Invoices');
  const cards = getButton(page, /RE-\d+/);

  await page.getByRole('searchbox').fill('00003');
  await expect(cards).toHaveText([/Keller Bau/]);
  await tapButton(page, 'Clear search');

  await tapButton(page, 'Filter by customer');
  await tapButton(page, /Bäckerei Müller/);
  await expect(cards).toHaveCount(2);
  await tapFilter(page, 'Overdue 1');
  await expect(cards).toHaveText([/RE-00001.*15 days late/]);
});
