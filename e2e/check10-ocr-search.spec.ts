import { createOwner } from '../dev/accounts';
import { renderReceiptImage } from '../dev/receiptImage';
import { STATIONERY_RECEIPT } from '../dev/sampleDocuments';
import { chooseFiles, expectText, getButton, getText, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const OCR_TIMEOUT_MS = 90_000;

test('acceptance check 10: a photographed receipt is found by a word on it', async ({
  page,
  server,
  openApp,
}) => {
  test.slow();
  const buffer = await renderReceiptImage(STATIONERY_RECEIPT, { exifOrientation: 6 });
  await openApp(await createOwner(server));
  await openTab(page, 'DocuBox');
  await getButton(page, 'Upload document').last().click();
  await chooseFiles(page, 'Take a photo', { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer });

  await expectText(page, 'IMG_0042.jpg');
  await expect(getText(page, 'Processing')).toBeHidden({ timeout: OCR_TIMEOUT_MS });
  await page.getByRole('searchbox').fill('Druckerpapier');
  await expect(page.getByTestId('search-highlight')).toHaveText('Druckerpapier');

  await tapButton(page, /IMG_0042\.jpg/);
  await expectText(page, 'Extracted text');
  await expectText(page, /Kugelschreiber/);
});
