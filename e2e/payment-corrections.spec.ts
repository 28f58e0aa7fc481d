import { addMember, createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { expectText, fillFields, runMenuAction, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('an Operator writes off a short payment, undoes that and reverses the payment', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { id, number } = await createSentInvoice(owner);
  await owner.call('recordPayment', { id, amount: '286.00' });
  await openApp(await addMember(server, owner.companyId, 'operator'));
  await openInvoice(page, number);

  await runMenuAction(page, 'Write off the rest');
  await tapButton(page, 'Write off CHF 5.85');
  await expectText(page, 'is written off. The invoice is locked.');
  await runMenuAction(page, 'Undo write-off');
  await tapButton(page, 'Undo write-off');
  await expectText(page, 'Partially paid');

  await tapButton(page, 'Reverse payment');
  await fillFields(page, { Reason: 'Another customer paid this' });
  await tapButton(page, 'Reverse payment');
  await expectText(page, /^Reversed$/);
  expect((await owner.call('getInvoice', { id })).openAmount).toBe('291.85');
});
