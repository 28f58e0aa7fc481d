import { createOwner } from '../dev/accounts';
import { expectText, expectToast, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createOverdueInvoice, openInvoice } from './support/invoices';

test('acceptance check 7: an overdue invoice gets one reminder, and no second that day', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { id, number } = await createOverdueInvoice(owner);
  await openApp(owner);
  await openInvoice(page, number);
  await expectText(page, 'Overdue');
  await expectText(page, '15 days late');

  await tapButton(page, 'Send reminder');
  await expectText(page, 'Reminder preview');
  await tapButton(page, 'Send reminder');
  await expect(page.getByRole('heading', { name: 'Reminders' })).toBeVisible();

  await tapButton(page, 'Send reminder');
  await expectToast(page, 'The next reminder is possible from');
  expect((await owner.call('getInvoice', { id })).reminderLevel).toBe(1);
});
