import { addMember, createOwner } from '../dev/accounts';
import { renderReceiptPdf } from '../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../dev/sampleDocuments';
import { readBalances } from '../server/test/books';
import { createExpense } from '../server/test/expenses';
import {
  expectText,
  expectToast,
  fillFields,
  getButton,
  getField,
  openFromMore,
  runMenuAction,
  selectOption,
  tapButton,
  tapFilter,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a bill with two VAT rates is entered unpaid and paid later', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await openFromMore(page, 'Expenses');
  await tapButton(page, 'Enter by hand');
  await tapButton(page, 'Add a rate');
  await fillFields(page, { 'Amount 1': '108.10', 'Amount 2': '207.60', Supplier: 'Hotel Seerose' });
  await selectOption(page, 'Category', /^Travel and meals/);
  await tapOption(page, 'Not yet');
  await tapButton(page, 'Book');
  await expectText(page, '1 bill to pay');

  await tapButton(page, /Hotel Seerose.*Unpaid/);
  await tapButton(page, 'Mark as paid');
  await tapButton(page, 'Record payment');
  await expectToast(page, 'Payment recorded');
  expect(await readBalances(owner)).toEqual({ 1020: '-315.70', 1171: '15.70', 6640: '300.00' });
});

test('a Member proposes an expense and the Operator books it', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(await addMember(server, owner.companyId, 'member'));
  await openFromMore(page, 'Expenses');
  await tapButton(page, 'Enter by hand');
  await fillFields(page, { Amount: '54.05', Supplier: 'Taxi Frei' });
  await tapButton(page, 'Propose');
  await expectToast(page, 'Proposed for booking');

  await openApp(await addMember(server, owner.companyId, 'operator'));
  await openFromMore(page, 'Expenses');
  await tapFilter(page, /To book/);
  await tapButton(page, /Taxi Frei/);
  await tapButton(page, 'Book');
  await expectText(page, 'Everything is booked');
  expect(await readBalances(owner)).toMatchObject({ 6700: '50.00' });
});

test('a wrong expense is reversed and entered again from its values', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createExpense(owner);
  await openApp(owner);
  await openFromMore(page, 'Expenses');
  await tapButton(page, /Papeterie Müller/);
  await runMenuAction(page, 'Reverse expense');
  await fillFields(page, { Reason: 'Wrong amount' });
  await tapButton(page, 'Reverse expense');

  await tapButton(page, 'Enter again');
  await fillFields(page, { Amount: '216.20' });
  await tapButton(page, 'Book');
  await expectToast(page, 'booked');
  expect(await readBalances(owner)).toEqual({ 1020: '-216.20', 1171: '16.20', 6500: '200.00' });
});

test("a likely duplicate takes its supplier's last values and needs a confirmation", async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createExpense(owner, { paymentMethod: 'cash' });
  await openApp(owner);
  await openFromMore(page, 'Expenses');
  await tapButton(page, 'New expense');
  await tapButton(page, 'Enter by hand');
  await tapButton(page, 'Papeterie Müller AG');
  await fillFields(page, { Amount: '108.10' });
  await tapButton(page, 'Book');

  await expectText(page, 'Already entered?');
  await tapButton(page, 'Enter anyway');
  await expectToast(page, 'booked');
  expect(await readBalances(owner)).toMatchObject({ 1000: '-216.20', 6500: '200.00' });
});

test('a receipt from a locked period is picked from DocuBox and posted today', async ({
  page,
  server,
  openApp,
}) => {
  test.slow();
  const owner = await createOwner(server);
  await uploadDocument(owner, {
    fileName: 'Quittung.pdf',
    bytes: await renderReceiptPdf(STATIONERY_RECEIPT),
  });
  await owner.call('lockPeriod', { lockDate: '2026-03-31' });
  await openApp(owner);
  await openFromMore(page, 'Expenses');
  await tapButton(page, 'Enter by hand');
  await tapButton(page, 'From DocuBox');
  await tapButton(page, /^Quittung\.pdf/);
  await tapButton(page, 'Use the values read');
  await expect(getField(page, 'Amount')).toHaveValue('29.90');
  await tapButton(page, 'Book');

  await tapButton(page, 'Post today');
  await expectToast(page, 'booked');
  expect(await readBalances(owner, { from: '2026-04-01' })).toMatchObject({ 6500: '27.66' });
});

test('a Viewer reads an unpaid bill and is offered no action', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createExpense(owner, { paymentMethod: 'unpaid' });
  await openApp(await addMember(server, owner.companyId, 'viewer'));
  await openFromMore(page, 'Expenses');
  await expectText(page, '1 bill to pay');
  await expect(getButton(page, 'New expense')).toHaveCount(0);
  await tapButton(page, /Papeterie Müller/);
  await expectText(page, 'Entered by');
  await expect(getButton(page, /Mark as paid|More actions/)).toHaveCount(0);
});
