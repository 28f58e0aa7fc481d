import { createOwner } from '../dev/accounts';
import { expectText, getButton, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createOverdueInvoice } from './support/invoices';

test('every overdue customer is reminded in two taps from Home', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const withoutEmail = await createOverdueInvoice(owner);
  await owner.call('updateContact', { id: withoutEmail.contactId, email: null });
  await createOverdueInvoice(owner);
  await createOverdueInvoice(owner);
  await openApp(owner);

  await tapButton(page, /Remind/);
  await expectText(page, 'No e-mail address');
  await tapButton(page, 'Send 2 reminders');

  await expectText(page, '2 reminders sent');
  await expectText(page, '1 reminder has no e-mail address.');
  const { items } = await owner.call('listInvoices', {});
  expect(items.map(invoice => invoice.reminderLevel)).toEqual([1, 1, 0]);

  await owner.call('sendReminder', { id: withoutEmail.id, delivery: 'share' });
  await page.reload();
  await expect(getButton(page, /3 overdue invoices.*View/)).toBeVisible();
  await openTab(page, 'Invoices');
  await expectText(page, '3 invoices are overdue');
  await expect(getButton(page, 'Remind')).toBeHidden();
});
