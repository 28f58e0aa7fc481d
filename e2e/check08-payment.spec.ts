import { createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { expectText, getButton, getField, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('acceptance check 8: a payment in full locks the invoice', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { id, number } = await createSentInvoice(owner);
  await openApp(owner);
  await openInvoice(page, number);

  await tapButton(page, 'Record payment');
  await expect(getField(page, 'Amount')).toHaveValue('291.85');
  await tapButton(page, 'Record payment');

  await expectText(page, 'This invoice is settled and locked.');
  await expect(getButton(page, /^(Record payment|Edit|More actions)$/)).toHaveCount(0);
  expect((await owner.call('getInvoice', { id })).status).toBe('paid');
});
