import { readFile } from 'node:fs/promises';
import { addDays, toZurichDate } from '@treuva/domain/dates';
import { getPreviousVatPeriod, getVatPeriod } from '@treuva/domain/vat/periods';
import { addMember, createOwner } from '../dev/accounts';
import { sendInvoiceWithRates } from '../dev/sampleVatInvoice';
import { readBalances } from '../server/test/books';
import {
  expectText,
  expectToast,
  fillFields,
  getButton,
  openFromMore,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

const endedQuarter = getPreviousVatPeriod(getVatPeriod('quarter', toZurichDate(new Date())));

test('an Owner assigns an export, files the return, pays it and corrects it', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await sendInvoiceWithRates(owner, endedQuarter.to, ['270', '8.1'], ['3000', '0']);
  await openApp(owner);
  await openFromMore(page, 'VAT');
  await expectText(page, 'CHF 21.87');
  await expect(getButton(page, 'Mark as filed')).toBeDisabled();

  await tapButton(page, 'Assign');
  await tapButton(page, 'Choose a reason');
  await tapOption(page, /^220 Exports/);
  await tapButton(page, 'Back to the return');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, /^File for the tax portal/),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '<suppliesToForeignCountries>3000.00<',
  );

  await tapButton(page, 'Mark as filed');
  await tapButton(page, 'Settle and lock');
  await expectToast(page, 'Marked as filed');
  await expectText(page, 'Filed so far');
  expect(await owner.call('getCompany')).toMatchObject({ lockDate: endedQuarter.to });

  await expectText(page, 'You still owe the tax office CHF 21.87');
  await tapButton(page, 'Record payment');
  await tapButton(page, 'Record payment');
  await expectToast(page, 'Payment recorded');
  expect(await readBalances(owner)).toMatchObject({ 1020: '-21.87' });

  await tapOption(page, 'Year');
  await tapOption(page, 'Quarter');
  await tapButton(page, /^Correct this return/);
  await fillFields(page, { Reason: 'Forgotten receipt' });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Reopen/ })
    .click();
  await expectText(page, 'The period is open again.');
  expect(await owner.call('getCompany')).toMatchObject({
    lockDate: addDays(endedQuarter.from, -1),
  });

  await tapButton(page, 'Lock again without a correction');
  await expectToast(page, 'Period locked');
  expect(await owner.call('getCompany')).toMatchObject({ lockDate: endedQuarter.to });

  await owner.call('reopenPeriod', { reason: 'Forgotten receipt' });
  await owner.call('createExpense', {
    date: endedQuarter.to,
    supplier: 'Papeterie Müller AG',
    account: '6500',
    amounts: [{ gross: '108.10', vatRate: '8.1' }],
    paymentMethod: 'cash',
  });
  await page.reload();
  await tapButton(page, /VAT return/);
  await tapButton(page, 'Mark the correction as filed');
  await tapButton(page, 'Settle and lock');
  await expectText(page, 'You have a credit of CHF 8.10');
  expect(await owner.call('getCompany')).toMatchObject({ lockDate: endedQuarter.to });

  await tapButton(page, 'Record refund');
  await tapButton(page, 'Record refund');
  await expectToast(page, 'Payment recorded');
  expect(await readBalances(owner)).toMatchObject({ 1020: '-13.77' });
});

test('a Viewer opens the postings behind a figure but cannot file', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await sendInvoiceWithRates(owner, endedQuarter.to, ['270', '8.1']);
  await openApp(await addMember(server, owner.companyId, 'viewer'));
  await openFromMore(page, 'VAT');
  await expectText(page, 'Effective method, agreed consideration');
  await expect(getButton(page, 'Mark as filed')).toBeHidden();

  await tapButton(page, /^303 Standard rate/);
  await expectText(page, 'Invoice RE-00001');
});

test('a company on net tax rates is told that no return is prepared', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server, { vatMethod: 'net_tax_rate' }));
  await openFromMore(page, 'VAT');
  await expectText(page, 'Your company uses net tax rates.');
});
