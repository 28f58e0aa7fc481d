import { createOwner } from '../dev/accounts';
import { createSentInvoice } from '../dev/sampleRecords';
import { getButton, openFromMore, tapButton, tapOption } from './support/actions';
import { expect, test } from './support/fixtures';

test("acceptance check 12: an item's Invoices tab lists both of its invoices", async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const item = await owner.call('createItem', { name: 'Audit', unitPriceChf: '150.00' });
  await createSentInvoice(owner, { lines: [{ itemId: item.id }] });
  await createSentInvoice(owner, { lines: [{ itemId: item.id }] });
  await createSentInvoice(owner);
  await openApp(owner);

  await openFromMore(page, /^Items/);
  await tapButton(page, /Audit/);
  await tapOption(page, 'Invoices');
  await expect(getButton(page, /RE-\d+/)).toHaveText([/RE-00002/, /RE-00001/]);
});
