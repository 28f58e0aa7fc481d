import { createOwner } from '../dev/accounts';
import {
  chooseFiles,
  expectText,
  expectToast,
  getButton,
  getText,
  openFromMore,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ROWS = [
  'Anna Müller;anna@example.ch;Zürich',
  'Keller Bau;INFO@keller.example;Bern',
  'Rossi SA;luca@rossi.example;Lugano',
];

function chooseCsv(page, ...lines) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return chooseFiles(page, 'Choose a file', { name: 'kunden.csv', mimeType: 'text/csv', buffer });
}

function expectCount(page, label, count) {
  return expect(getText(page, label).first().locator('../..')).toHaveText(`${label}${count}`);
}

test.beforeEach(async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await owner.call('createContact', { name: 'Keller Bau GmbH', email: 'info@keller.example' });
  await openApp(owner);
  await openFromMore(page, 'Contacts');
  await tapButton(page, 'Import');
});

test('acceptance check 9: three rows with one known e-mail give 2 imported and 1 skipped', async ({
  page,
}) => {
  await chooseCsv(page, 'Name;E-Mail;Ort', ...ROWS);
  await tapButton(page, 'Continue');
  await expectText(page, 'Same e-mail as Keller Bau GmbH');
  await tapButton(page, 'Import 2 contacts');

  await expectText(page, 'Import finished');
  await expectCount(page, 'Imported', 2);
  await expectCount(page, 'Skipped', 1);
  await expectCount(page, 'Failed', 0);
  await expectText(page, 'Row 3');

  await tapButton(page, 'Done');
  await expect(getButton(page, /Rossi SA/)).toBeVisible();
});

test('a column is mapped by hand and a duplicate is merged', async ({ page }) => {
  await chooseCsv(page, 'Wer;E-Mail;Ort', ...ROWS);
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await tapButton(page, /^Wer/);
  await tapOption(page, 'Full name');
  await tapButton(page, 'Continue');
  await tapOption(page, 'Merge');
  await tapButton(page, 'Import 3 contacts');

  await expectText(page, 'Of these, merged: 1');
  await tapButton(page, 'Done');
  await expect(getButton(page, /Keller Bau GmbH/)).toContainText('Bern');
});

test('a vCard goes straight to the preview', async ({ page }) => {
  const buffer = Buffer.from('BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Anna Müller\r\nEND:VCARD\r\n');
  await chooseFiles(page, 'Choose a file', { name: 'anna.vcf', mimeType: 'text/vcard', buffer });
  await tapButton(page, 'Import 1 contact');
  await expectCount(page, 'Imported', 1);
});

test('a file over the row limit is refused with the limit named', async ({ page }) => {
  await chooseCsv(page, 'Name', 'Anna\r\n'.repeat(5001));
  await expectToast(page, 'more than 5000 rows');
});
