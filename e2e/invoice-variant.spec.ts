import { expectText, expectToast, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

test("a variant's price replaces the item's price on the line", async ({
  page,
  server,
  openApp,
}) => {
  const variants = [{ name: 'Weekend', priceOverrideChf: '220.00' }];
  const { owner, item } = await createInvoicingCompany(server, { item: { variants } });
  await openApp(owner);
  await startInvoice(page, /^Weekend/);
  await expectText(page, 'Consulting, Weekend');
  await tapButton(page, 'Save draft');

  await expectToast(page, 'Draft saved');
  expect(await listInvoices(owner)).toMatchObject([
    { lines: [{ variantId: item.variants[0].id, unitPrice: '220.00', lineNet: '198.00' }] },
  ]);
});
