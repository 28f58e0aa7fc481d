import { createOwner } from '../dev/accounts';
import { createSampleImage } from '../dev/sampleImage';
import {
  chooseFiles,
  expectText,
  expectToast,
  fillFields,
  getButton,
  getField,
  openFromMore,
  runMenuAction,
  tapButton,
  tapFilter,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('an item is created with a variant and an image', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { bytes } = await createSampleImage();
  await openApp(owner);

  await tapButton(page, 'Create');
  await tapButton(page, 'New item');
  await tapOption(page, 'Product');
  await fillFields(page, { Name: 'Desk', 'Unit price': "1'250,5", Unit: 'piece' });
  await tapButton(page, 'Add variant');
  await fillFields(page, { Name: 'Oak', 'Variant price': '1400', SKU: 'D-OAK' });
  await tapButton(page, 'Done');
  await tapButton(page, 'Add image');
  await chooseFiles(page, 'Choose from photos', {
    name: 'desk.png',
    mimeType: 'image/png',
    buffer: bytes,
  });
  await tapButton(page, 'Save');

  await expectText(page, 'CHF 1’250.50 / piece');
  await expectText(page, 'CHF 1’400.00 · D-OAK');
  await expect(getButton(page, 'Image 1')).toBeVisible();
});

test('an invalid price is reported and the form keeps its input', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await tapButton(page, 'Create');
  await tapButton(page, 'New item');
  await fillFields(page, { Name: 'Desk', 'Unit price': '12x' });
  await tapButton(page, 'Save');

  await expectToast(page, 'Please check the marked fields');
  await expectText(page, 'Enter a number');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Desk');
});

test('an archived item moves to the Archived filter', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await owner.call('createItem', { name: 'Fax service', unitPriceChf: '20' });
  await openApp(owner);

  await openFromMore(page, 'Items');
  await tapButton(page, /Fax service/);
  await runMenuAction(page, /^Archive/);
  await expectText(page, 'Archived');
  await tapButton(page, 'Back');

  await expectText(page, 'No items yet');
  await tapFilter(page, 'Archived');
  await expectText(page, 'Fax service');
});
