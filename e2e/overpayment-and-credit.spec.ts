import { createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { expectText, fillFields, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('an overpayment becomes credit, which is partly refunded and then applied', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { number, contactId } = await createSentInvoice(owner);
  const next = await createSentInvoice(owner, { contactId });
  await openApp(owner);
  await openInvoice(page, number);

  await tapButton(page, 'Record payment');
  await fillFields(page, { Amount: '391,85' });
  await tapButton(page, 'Record payment');
  await expectText(page, 'CHF 100.00 too much');
  await tapButton(page, 'Keep as credit');

  await tapButton(page, 'Keller Bau GmbH');
  await tapButton(page, 'Refund');
  await fillFields(page, { Amount: '40' });
  await tapButton(page, 'Record refund');

  await tapButton(page, new RegExp(next.number));
  await expectText(page, 'The customer has CHF 60.00 in credit.');
  await tapButton(page, 'Apply');
  await tapButton(page, 'Apply credit');
  await expectText(page, 'CHF 231.85');
  expect(await owner.call('getCredit', { id: contactId })).toEqual({ balance: '0.00' });
});
