import { createOwner } from '../dev/accounts';
import { expectToast, fillFields, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { listInvoices } from './support/invoiceEditor';

test('a new company creates its customer and item in the editor, previews and sends', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await tapButton(page, 'Create');
  await tapButton(page, 'New invoice');
  await tapButton(page, 'New contact');
  await fillFields(page, { 'Company name': 'Aebi AG', 'E-mail': 'office@aebi.example.test' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Add item');
  await tapButton(page, 'New item');
  await fillFields(page, { Name: 'Workshop', 'Unit price': "1'000" });
  await tapButton(page, 'Save');

  await tapButton(page, 'Preview');
  await expect(page.frameLocator('iframe').locator('img')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Send');
  await tapButton(page, 'Send by e-mail');

  await expectToast(page, 'RE-00001');
  expect(await listInvoices(owner)).toMatchObject([{ contactName: 'Aebi AG', total: '1081.00' }]);
});
