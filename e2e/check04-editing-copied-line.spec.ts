import { expectToast, fillFields, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

test("acceptance check 4: an edited line keeps its price when the item's price changes", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, item } = await createInvoicingCompany(server);
  await openApp(owner);
  await startInvoice(page);
  await tapButton(page, /^Consulting/);
  await fillFields(page, { 'Unit price': '120' });
  await tapButton(page, 'Done');
  await tapButton(page, 'Save draft');
  await expectToast(page, 'Draft saved');

  await owner.call('updateItem', { id: item.id, unitPriceChf: '200.00' });
  await tapButton(page, 'Edit');

  await expect(page.getByRole('button', { name: '1 hour × 120.00' })).toBeVisible();
  expect(await listInvoices(owner)).toMatchObject([
    { lines: [{ itemId: item.id, unitPrice: '120.00' }] },
  ]);
});
