import { expectText, expectToast, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

test('acceptance check 3: two hours of an item give net 270.00, VAT 21.85 and total 291.85', async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createInvoicingCompany(server);
  await openApp(owner);
  await startInvoice(page);
  await tapButton(page, 'Increase quantity: Consulting');

  await expectText(page, '2 hour × 150.00');
  await expectText(page, 'VAT 8.1% on 270.00');
  await expectText(page, 'incl. 21.85 VAT');
  await expectText(page, 'CHF 291.85');

  await tapButton(page, 'Save draft');
  await expectToast(page, 'Draft saved');
  expect(await listInvoices(owner)).toMatchObject([
    { subtotal: '270.00', vatTotal: '21.85', total: '291.85' },
  ]);
});
