import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { createOwner } from '../dev/accounts';
import { extractText } from '../dev/pdfInspection';
import { createSentInvoice } from '../dev/sampleRecords';
import { openFromMore, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('an Owner exports all data as one ZIP file', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { issueDate } = await createSentInvoice(owner);
  await openApp(owner);
  await openFromMore(page, 'Export all data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export and share'),
  ]);

  const archive = unzipSync(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe(`Muster AG ${issueDate}.zip`);
  expect(new TextDecoder().decode(archive['records/contacts.csv'])).toContain('Keller Bau GmbH');
  const pdf = archive[`invoices/${issueDate.slice(0, 7)}/RE-00001.pdf`];
  expect(await extractText(pdf)).toContain('291.85');
});
