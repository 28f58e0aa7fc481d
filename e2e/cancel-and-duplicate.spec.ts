import { createOwner } from '../dev/accounts';
import { createCustomer, createSentInvoice } from '../dev/sampleRecords';
import { waitForJobs } from '../dev/waitForJobs';
import { expectText, fillFields, getButton, runMenuAction, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('a wrong invoice is cancelled with a notice and sent again as a duplicate', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner);
  const { number } = await createSentInvoice(owner, { contactId: customer.id });
  await openApp(owner);
  await openInvoice(page, number);
  await waitForJobs(server);

  await runMenuAction(page, 'Cancel invoice');
  await fillFields(page, { 'Reason (optional)': 'Wrong address' });
  await tapButton(page, 'Cancel invoice');
  await expectText(page, 'This invoice is cancelled and locked.');
  await waitForJobs(server);
  expect(await server.getMailsTo(customer.email)).toHaveLength(2);

  await tapButton(page, 'Duplicate');
  await expect(getButton(page, 'Save draft')).toBeVisible();
  await tapButton(page, 'Send');
  await tapButton(page, 'Send by e-mail');
  await expect(page.getByRole('heading', { name: 'RE-00002' })).toBeVisible();
  expect((await owner.call('getInvoiceSummary', {})).openTotal).toBe('291.85');
});
