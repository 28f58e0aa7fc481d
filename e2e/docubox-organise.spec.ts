import { addMember, createOwner } from '../dev/accounts';
import { renderReceiptPdf } from '../dev/receiptImage';
import { STATIONERY_RECEIPT, uploadDocument } from '../dev/sampleDocuments';
import { createSentInvoice } from '../dev/sampleRecords';
import {
  expectText,
  fillFields,
  getButton,
  openTab,
  runMenuAction,
  tapButton,
  tapFilter,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

const JOB_TIMEOUT = { timeout: 60_000 };

let owner;

async function waitForDocument(filter) {
  const listDocuments = async () => (await owner.call('listDocuments', filter)).items;
  await expect.poll(listDocuments, JOB_TIMEOUT).toHaveLength(1);
}

async function openReceipt(page) {
  await openTab(page, 'DocuBox');
  await tapButton(page, /^Quittung\.pdf/);
}

test.beforeEach(async ({ server }) => {
  test.slow();
  owner = await createOwner(server);
  await owner.call('createContact', { name: 'Papeterie Müller AG', type: 'supplier' });
  await uploadDocument(owner, {
    fileName: 'Vertrag.pdf',
    bytes: await renderReceiptPdf(['Mietvertrag für das Büro in Bern']),
  });
  await uploadDocument(owner, {
    fileName: 'Quittung.pdf',
    bytes: await renderReceiptPdf(STATIONERY_RECEIPT),
  });
  await waitForDocument({ awaitsBooking: true });
});

test('a document is moved into a nested folder', async ({ page, openApp }) => {
  await openApp(owner);
  await openTab(page, 'DocuBox');
  for (const name of ['Belege', 'Januar']) {
    await tapButton(page, 'New folder');
    await fillFields(page, { Name: name });
    await tapButton(page, 'Save');
    await tapButton(page, `${name}, 0 documents`);
  }
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Januar, 0 documents')).toBeVisible();
  await tapButton(page, 'Back');

  await openReceipt(page);
  await tapButton(page, /No folder/);
  await tapOption(page, 'Belege › Januar');
  await tapButton(page, 'Back');
  await tapButton(page, 'Belege, 1 document');
  await tapButton(page, 'Januar, 1 document');
  await expect(getButton(page, /\.pdf/)).toHaveText([/Quittung/]);
});

test('a folder is created while moving a document', async ({ page, openApp }) => {
  await openApp(owner);
  await openReceipt(page);
  await tapButton(page, /No folder/);
  await tapButton(page, 'New folder');
  await fillFields(page, { Name: 'Belege' });
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Folder Belege')).toBeVisible();
});

test('a renamed document is shared under its new name', async ({ page, openApp }) => {
  await openApp(owner);
  await openReceipt(page);
  await runMenuAction(page, 'Rename');
  await fillFields(page, { Name: 'Einkauf' });
  await tapButton(page, 'Save');

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  expect(download.suggestedFilename()).toBe('Einkauf.pdf');
});

test('a tagged document is listed by the tag filter', async ({ page, openApp }) => {
  await openApp(owner);
  await openReceipt(page);
  await tapButton(page, /No tags/);
  await fillFields(page, { 'New tag': 'Spesen' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');

  await tapFilter(page, 'Tag');
  await tapOption(page, 'Spesen');
  await expect(getButton(page, /\.pdf/)).toHaveText([/Quittung/]);
});

test('a document linked to its recognised supplier is listed by the contact filter', async ({
  page,
  openApp,
}) => {
  await openApp(owner);
  await openReceipt(page);
  await tapButton(page, /^Link to Papeterie Müller AG/);
  await expect(getButton(page, 'Unlink Papeterie Müller AG')).toBeVisible();
  await tapButton(page, 'Back');

  await tapFilter(page, 'Contact');
  await tapButton(page, /Papeterie Müller AG/);
  await expect(getButton(page, /\.pdf/)).toHaveText([/Quittung/]);
});

test('a document linked to an invoice is listed on that invoice', async ({ page, openApp }) => {
  const { number } = await createSentInvoice(owner);
  await openApp(owner);
  await openReceipt(page);
  await tapButton(page, 'Link to an invoice');
  await tapButton(page, /^Keller Bau GmbH/);

  await tapButton(page, `${number} Invoice`);
  await expect(getButton(page, /^Quittung\.pdf/)).toBeVisible();
});

test('the preview opens the pages', async ({ page, openApp }) => {
  await openApp(owner);
  await openReceipt(page);
  await tapButton(page, 'Open preview');
  await expect(page.frameLocator('iframe').locator('img')).toBeVisible(JOB_TIMEOUT);
});

test('"Not a receipt" takes a document off the receipts to book', async ({ page, openApp }) => {
  await openApp(owner);
  await openTab(page, 'DocuBox');
  await tapButton(page, 'Receipts to book, 1 document');
  await tapButton(page, /^Quittung\.pdf/);
  await tapButton(page, 'Not a receipt');
  await tapButton(page, 'Back');
  await expectText(page, 'No receipt is waiting to be booked.');
});

test('a deleted document is no longer found', async ({ page, openApp }) => {
  await openApp(owner);
  await openReceipt(page);
  await runMenuAction(page, 'Delete');
  await tapButton(page, 'Delete document');

  await page.getByRole('searchbox').fill('papier');
  await expectText(page, 'No matches');
});

test('an issued invoice says why it cannot be deleted', async ({ page, openApp }) => {
  await createSentInvoice(owner);
  await waitForDocument({ origin: 'issued' });
  await openApp(owner);
  await openTab(page, 'DocuBox');
  await tapButton(page, 'Issued invoices, 1 document');
  await tapButton(page, /Issued$/);
  await runMenuAction(page, 'Delete');
  await expectText(page, /must be kept until 31\.12\.\d{4}/);
});

test('a Viewer can read a document but is offered no change', async ({ page, server, openApp }) => {
  await openApp(await addMember(server, owner.companyId, 'viewer'));
  await openReceipt(page);
  await expectText(page, 'Values read');
  await expect(
    getButton(page, /More actions|Book as expense|Link to|No tags|No folder/),
  ).toHaveCount(0);
});
