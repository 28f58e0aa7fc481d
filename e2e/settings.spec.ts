import { createOwner } from '../dev/accounts';
import { createSampleImage } from '../dev/sampleImage';
import { createSentInvoice } from '../dev/sampleRecords';
import { chooseFiles, expectText, fillFields, openFromMore, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new logo is on the next PDF but not on earlier ones', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const earlierInvoice = await createSentInvoice(owner);
  const { bytes } = await createSampleImage();
  await openApp(owner);

  await openFromMore(page, 'Settings');
  await tapButton(page, 'Add logo');
  await chooseFiles(page, 'Choose a file', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: bytes,
  });
  await expectText(page, 'Replace logo');

  const hasImage = async ({ id }) =>
    (await owner.download('downloadInvoicePdf', { id })).includes('/Subtype /Image');
  expect(await hasImage(await createSentInvoice(owner))).toBe(true);
  expect(await hasImage(earlierInvoice)).toBe(false);
});

test('a QR-IBAN is told apart from an IBAN', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await openFromMore(page, 'Settings');
  await tapButton(page, 'Edit Bank account');
  await fillFields(page, { IBAN: 'ch4431999123000889012' });
  await tapButton(page, 'Save');
  await expectText(page, 'This is a QR-IBAN');

  await fillFields(page, { IBAN: '', 'QR-IBAN': 'ch4431999123000889012' });
  await tapButton(page, 'Save');
  await expectText(page, 'CH44 3199 9123 0008 8901 2');
});

test('saving the reminder fee keeps a number that advanced meanwhile', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await openFromMore(page, 'Settings');
  await tapButton(page, 'Edit Invoicing');
  await fillFields(page, { 'Reminder fee': '20' });
  await createSentInvoice(owner);
  await tapButton(page, 'Save');

  await expectText(page, 'CHF 20.00');
  await expectText(page, 'RE-00002');
});
