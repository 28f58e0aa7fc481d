import { addMember, createOwner, generateEmail } from '../dev/accounts';
import { renderReceiptPdf } from '../dev/receiptImage';
import { createSampleImage } from '../dev/sampleImage';
import {
  chooseFiles,
  expectText,
  fillFields,
  getButton,
  openTab,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('the Operator asks about a receipt and the Owner answers from Home', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const operator = await addMember(server, owner.companyId, 'operator', generateEmail('reto.frei'));
  const bytes = await renderReceiptPdf(['Restaurant Sternen', ['Total CHF', '186.50']]);
  await owner.call(
    'createDocument',
    await owner.upload('uploadFile', { fileName: 'Sternen.pdf', bytes }),
  );
  const image = await createSampleImage();

  await openApp(operator);
  await openTab(page, 'DocuBox');
  await tapButton(page, /Sternen\.pdf/);
  await tapButton(page, 'Add note');
  await fillFields(page, { Note: 'Who was at this lunch?' });
  await page.getByRole('switch', { name: 'Ask as a question' }).click();
  await tapButton(page, 'Attach a file');
  await chooseFiles(page, 'Choose a file', {
    name: 'Card statement.png',
    mimeType: 'image/png',
    buffer: image.bytes,
  });
  await tapButton(page, 'Save note');
  await expect(getButton(page, 'Mark as answered')).toBeVisible();

  await openApp(owner);
  await tapButton(page, /1 open question/);
  await expectText(page, 'Who was at this lunch?');
  await expect(getButton(page, 'Card statement.png')).toBeVisible();
  await tapButton(page, 'Reply');
  await fillFields(page, { 'Your reply': 'Two buyers from Keller Bau.' });
  await tapButton(page, 'Send reply');
  await expectText(page, 'No open questions');

  await tapOption(page, 'Answered');
  await tapButton(page, 'Sternen.pdf');
  await expect(page.getByRole('radio', { name: 'Answered' })).toHaveCount(0);
  await expectText(page, 'Two buyers from Keller Bau.');
});
