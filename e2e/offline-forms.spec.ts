import { createOwner } from '../dev/accounts';
import {
  expectText,
  fillFields,
  getButton,
  getField,
  openFromMore,
  openTab,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('an editor cannot save offline and says why', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await openFromMore(page, 'Settings');
  await tapButton(page, 'Edit Invoicing');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expectText(page, 'This needs a connection.');
});

test('a form sheet keeps its input until the connection returns', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await openTab(page, 'DocuBox');
  await tapButton(page, 'New folder');
  await fillFields(page, { Name: 'Contracts' });

  await page.context().setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(getField(page, 'Name')).toHaveValue('Contracts');
});
