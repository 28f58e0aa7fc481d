import { tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices } from './support/invoiceEditor';

test('from Home, seven taps send a stored item to a stored contact', async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createInvoicingCompany(server);
  await openApp(owner);

  await tapButton(page, 'Create');
  await tapButton(page, 'New invoice');
  await tapButton(page, /Keller Bau GmbH/);
  await tapButton(page, 'Add item');
  await tapButton(page, /^Consulting/);
  await tapButton(page, 'Send');
  await tapButton(page, 'Send by e-mail');

  await expect(page.getByRole('heading', { name: 'RE-00001' })).toBeVisible();
  expect(await listInvoices(owner)).toMatchObject([{ status: 'sent', total: '145.95' }]);
});
