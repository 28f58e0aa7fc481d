import { createOwner } from '../dev/accounts';
import { renderReceiptPdf } from '../dev/receiptImage';
import { uploadDocument } from '../dev/sampleDocuments';
import { chooseFiles, expectText, getButton, getText, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const READING_TIMEOUT_MS = 60_000;

async function createPdf(name) {
  return { name, mimeType: 'application/pdf', buffer: await renderReceiptPdf([name]) };
}

async function openSourceSheet(page) {
  await openTab(page, 'DocuBox');
  await getButton(page, 'Upload document').last().click();
}

test('a rejected file is explained while the others are uploaded', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await openSourceSheet(page);
  const textFile = { name: 'Notiz.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Notiz') };
  await chooseFiles(page, 'Choose a file', [
    await createPdf('Miete.pdf'),
    textFile,
    await createPdf('Leasing.pdf'),
  ]);

  await expect(getButton(page, /^(Miete|Leasing)\.pdf/)).toHaveCount(2);
  await expectText(page, 'Only PDF, JPEG, PNG and HEIC files are accepted.');
  await tapButton(page, 'Discard Notiz.pdf');
  await expect(getText(page, 'Notiz.pdf')).toBeHidden();
});

test('an interrupted upload can be retried', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await page.route('**/files', route => route.abort(), { times: 1 });
  await openSourceSheet(page);
  await chooseFiles(page, 'Choose a file', await createPdf('Miete.pdf'));

  await tapButton(page, 'Retry');
  await expect(getButton(page, /^Miete\.pdf/)).toBeVisible();
});

test('an identical file is added only after a warning', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const file = await createPdf('Miete.pdf');
  await uploadDocument(owner, { fileName: file.name, bytes: file.buffer });
  await openApp(owner);
  await openSourceSheet(page);
  await chooseFiles(page, 'Choose a file', file);

  await expectText(page, 'This exact file is already in DocuBox.');
  await expect(getButton(page, /^Miete\.pdf/)).toHaveCount(1);
  await tapButton(page, 'Add anyway');
  await expect(getButton(page, /^Miete\.pdf/)).toHaveCount(2);
});

test('a failed reading shows its reason and offers Retry', async ({ page, server, openApp }) => {
  test.slow();
  const file = await createPdf('Defekt.pdf');
  await openApp(await createOwner(server));
  await openSourceSheet(page);
  await chooseFiles(page, 'Choose a file', { ...file, buffer: file.buffer.subarray(0, 200) });

  await getButton(page, /Text not read/).click({ timeout: READING_TIMEOUT_MS });
  await expectText(page, 'The file is damaged and cannot be opened. The file stays stored.');
  const [response] = await Promise.all([page.waitForResponse('**/ocr'), tapButton(page, 'Retry')]);
  expect(await response.json()).toMatchObject({ ocrStatus: 'pending' });
});

test('a denied camera is explained and the file picker still works', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await page.goto(`${server.appUrl}?deny-photos`);
  await openSourceSheet(page);
  await tapButton(page, 'Take a photo');

  await expectText(page, /Treuva needs the camera/);
  await chooseFiles(page, 'Choose a file', await createPdf('Miete.pdf'));
  await expect(getButton(page, /^Miete\.pdf/)).toBeVisible();
});
