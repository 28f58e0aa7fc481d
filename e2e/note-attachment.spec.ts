import { createOwner } from '../dev/accounts';
import { createSampleImage } from '../dev/sampleImage';
import { chooseFiles, expectText, openTab, tapButton } from './support/actions';
import { test } from './support/fixtures';

test('closing a note that has only a file asks first', async ({ page, server, openApp }) => {
  const { fileName, bytes } = await createSampleImage();
  await openApp(await createOwner(server));
  await openTab(page, 'More');
  await tapButton(page, /^Notes/);
  await tapButton(page, 'Add note');
  await tapButton(page, 'Attach a file');
  await chooseFiles(page, 'Choose a file', {
    name: fileName,
    mimeType: 'image/png',
    buffer: bytes,
  });
  await expectText(page, fileName);

  await tapButton(page, 'Close');
  await expectText(page, 'Discard changes?');
});
