import { formatDate, toZurichDate } from '@treuva/domain/dates';
import { createOwner } from '../dev/accounts';
import { renderReceiptImage, renderReceiptPdf } from '../dev/receiptImage';
import { STATIONERY_RECEIPT } from '../dev/sampleDocuments';
import { readBalances } from '../server/test/books';
import { createExpense } from '../server/test/expenses';
import {
  chooseFiles,
  expectText,
  expectToast,
  fillFields,
  getButton,
  getField,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const OCR_TIMEOUT_MS = 90_000;

test.slow();

async function startScan(page, source, file) {
  await tapButton(page, 'Create');
  await tapButton(page, 'Scan a receipt');
  await chooseFiles(page, source, file);
}

async function scanFile(page, source, file) {
  await startScan(page, source, file);
  await expect(getField(page, 'Amount')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
}

async function scanPdf(page, lines) {
  const buffer = await renderReceiptPdf(lines);
  await scanFile(page, /file/i, { name: 'receipt.pdf', mimeType: 'application/pdf', buffer });
}

test('a receipt photo is booked with one tap and changes the expenses card', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createExpense(owner, { account: '6600' });
  const lines = STATIONERY_RECEIPT.with(2, `Datum ${formatDate(toZurichDate(new Date()))}`);
  const buffer = await renderReceiptImage(lines);
  await openApp(owner);
  await expect(getButton(page, /^Expenses, CHF 100\.00/)).toBeVisible();

  await scanFile(page, 'Take a photo', { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Category: Advertising')).toBeVisible();
  await tapButton(page, 'Book');

  await expect(getButton(page, /^Expenses, CHF 127\.66/)).toBeVisible();
  const { items } = await owner.call('listExpenses');
  expect(items[0]).toMatchObject({
    account: '6600',
    inputVat: '2.24',
    documentId: expect.any(String),
  });
});

test('a foreign receipt asks for the CHF amount and claims no VAT', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await scanPdf(page, [
    'Hotel Spreeblick GmbH',
    'Datum 05.01.2026',
    ['Summe EUR', '119.00'],
    ['inkl. MwSt 19%', '19.00'],
  ]);
  await expect(getField(page, 'Amount on the receipt')).toHaveValue('119.00');
  await tapButton(page, 'Book');
  await expectText(page, 'Please fill this in.');

  await fillFields(page, { Amount: '112,40' });
  await tapButton(page, 'Book');
  await expectToast(page, 'booked');
  expect(await readBalances(owner)).toEqual({ 1020: '-112.40', 6640: '112.40' });
});

test('an unreadable receipt is entered by hand and stays the voucher', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await scanPdf(page, []);
  await expectText(page, 'Could not read the receipt');
  await fillFields(page, { Amount: '12.50', Supplier: 'Kiosk am See' });
  await tapButton(page, 'Book');

  await expectToast(page, 'booked');
  const { items } = await owner.call('listExpenses');
  expect(items).toMatchObject([{ total: '12.50', documentId: expect.any(String) }]);
});

test('a slow reading does not overwrite what was typed meanwhile', async ({
  page,
  server,
  openApp,
}) => {
  let releaseReading;
  const readingReleased = new Promise(resolve => {
    releaseReading = resolve;
  });
  await page.route(/\/documents\/[\da-f-]{36}$/, async route => {
    await readingReleased;
    await route.continue();
  });
  const buffer = await renderReceiptPdf(STATIONERY_RECEIPT);
  await openApp(await createOwner(server));
  await startScan(page, /file/i, { name: 'receipt.pdf', mimeType: 'application/pdf', buffer });
  await expectText(page, 'Reading the receipt');
  await tapButton(page, 'Enter by hand');
  await fillFields(page, { Amount: '12.50' });

  releaseReading();
  await expect(getButton(page, 'Use the values read')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await expect(getField(page, 'Amount')).toHaveValue('12.50');
});
