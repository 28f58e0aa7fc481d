import { readFile } from 'node:fs/promises';
import { createOwner } from '../dev/accounts';
import { extractText } from '../dev/pdfInspection';
import {
  expectText,
  fillFields,
  getButton,
  openFromMore,
  selectOption,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function selectAccount(page, label, account) {
  await tapButton(page, new RegExp(`^${label}`));
  await page.getByRole('searchbox').fill(account);
  await tapOption(page, new RegExp(`^${account} `));
}

test.beforeEach(async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await openFromMore(page, 'Books');
});

test('a manual entry reaches the income statement and its PDF, and the books verify', async ({
  page,
}) => {
  await tapButton(page, 'New entry');
  await selectAccount(page, 'Debit', '1000');
  await selectAccount(page, 'Credit', '3400');
  await fillFields(page, { Description: 'Market stall', Amount: "1'081,00" });
  await tapButton(page, 'Post');
  await expectText(page, 'Please fill this in.');

  await selectOption(page, 'VAT rate', '8.1%');
  await expectText(page, 'CHF 1’000.00 net and CHF 81.00 VAT');
  await tapButton(page, 'Post');

  await tapButton(page, 'Income statement');
  await expectText(page, 'CHF 1’000.00');
  await tapButton(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'PDF')]);
  expect(await extractText(await readFile(await download.path()))).toContain(
    'Profit or loss 1’000.00',
  );

  await tapButton(page, 'Back');
  await tapButton(page, 'Verify books');
  await tapButton(page, 'Verify now');
  await expectText(page, 'No difference found');
});

test('an empty balance sheet leads to the opening balances', async ({ page }) => {
  await tapButton(page, 'Balance sheet');
  await tapButton(page, 'Enter opening balances');
  await fillFields(page, { '1020 Bank': '5000' });
  await tapButton(page, 'Post');

  await expectText(page, 'Total assets');
});

test('a new account takes an opening balance and shows it in its ledger', async ({ page }) => {
  await tapButton(page, 'Accounts');
  await tapButton(page, 'New account');
  await fillFields(page, { 'Account number': '2451', Name: 'Family loan' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');

  await tapButton(page, 'Opening balances');
  await selectAccount(page, 'Add an account', '2451');
  await fillFields(page, { '1020 Bank': '5000', '2451 Family loan': '5000' });
  await tapButton(page, 'Post');

  await tapButton(page, 'Trial balance');
  await tapButton(page, /^2451 Family loan -5’000.00/);
  await expect(getButton(page, /9100 Opening balance Balance 5’000.00/)).toBeVisible();
});

test('an Owner locks a period and reopens it with a reason', async ({ page }) => {
  await tapButton(page, /^Lock a period/);
  await tapButton(page, 'Lock');
  await expectText(page, 'Locked up to');

  await tapButton(page, 'Reopen a period');
  await tapButton(page, 'Clear Keep locked up to');
  await fillFields(page, { Reason: 'Late receipt' });
  await tapButton(page, 'Reopen');
  await expectText(page, 'No period is locked');
});
