import { createOwner } from '../dev/accounts';
import { createCustomer } from '../dev/sampleRecords';
import {
  expectText,
  fillFields,
  getField,
  openTab,
  runMenuAction,
  selectDate,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('two open invoices from the former books are carried over', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createCustomer(owner);
  await openApp(owner);
  await openTab(page, 'Invoices');
  await runMenuAction(page, /Carry over an open invoice/);

  await tapButton(page, /^Customer: /);
  await tapButton(page, /Keller Bau GmbH/);
  await fillFields(page, {
    'Invoice number': '2025-117',
    'Amount incl. VAT': "1'081.00",
    'Open amount': '581',
  });
  await selectDate(page, 'Invoice date', '2025-03-01');
  await expectText(page, '31.03.2025');
  await tapButton(page, 'Save and enter another');

  await expect(getField(page, 'Invoice number')).toHaveValue('');
  await tapButton(page, /^Customer: /);
  await tapButton(page, /Keller Bau GmbH/);
  await fillFields(page, {
    'Invoice number': '2025-118',
    'Amount incl. VAT': '108.10',
    'Open amount': '108.10',
  });
  await selectDate(page, 'Invoice date', '2025-04-01');
  await tapButton(page, 'Save');

  await expectText(page, 'Carried over from the former books');
  expect((await owner.call('getInvoiceSummary', {})).overdueTotal).toBe('689.10');
});
