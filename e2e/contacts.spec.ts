import { addMember, createOwner } from '../dev/accounts';
import { createCustomer, createSentInvoice } from '../dev/sampleRecords';
import {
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

test('a company is created from the register, edited, archived and restored', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await openFromMore(page, 'Contacts');
  await getButton(page, 'New contact').first().click();
  await tapButton(page, 'Look up in the register');
  await fillFields(page, { 'Company name or UID': 'CHE-123.456.789' });
  await tapButton(page, 'Search the register');
  await tapButton(page, /Muster AG/);
  await expect(getField(page, 'Town')).toHaveValue('Zürich');
  await tapButton(page, 'Save');

  await tapButton(page, 'Edit');
  await fillFields(page, { 'E-mail': 'info@muster.example' });
  await tapButton(page, 'Save');
  await expectText(page, 'info@muster.example');

  await runMenuAction(page, /^Archive/);
  await expectToast(page, 'Contact archived');
  await tapButton(page, 'Back');
  await expectText(page, 'No contacts yet');

  await tapFilter(page, 'Archived');
  await tapButton(page, /Muster AG/);
  await runMenuAction(page, /^Restore/);
  await expect(getButton(page, 'New invoice')).toBeVisible();
});

test('a name typed for a company is kept for a person', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await tapButton(page, 'Create');
  await tapButton(page, 'New contact');
  await fillFields(page, { 'Company name': 'Hans Peter Roth' });
  await tapOption(page, 'Person');

  await expect(getField(page, 'First name')).toHaveValue('Hans Peter');
  await expect(getField(page, 'Last name')).toHaveValue('Roth');
});

test("a person needs a name and starts with the user's language", async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await openApp(owner);
  await tapButton(page, 'Create');
  await tapButton(page, 'New contact');
  await fillFields(page, { 'Company name': 'Leftover AG' });
  await tapOption(page, 'Person');
  await fillFields(page, { 'First name': '', 'Last name': '' });
  await tapButton(page, 'Save');
  await expectText(page, 'Please fill this in.');

  await fillFields(page, { 'First name': 'Anna', 'Last name': 'Frei' });
  await tapButton(page, 'Save');
  await expectToast(page, 'Contact saved');
  const { items } = await owner.call('listContacts', {});
  expect(items).toMatchObject([{ kind: 'person', name: 'Anna Frei', language: 'en' }]);
});

test('only a contact without invoices can be deleted', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);
  await createCustomer(owner, { name: 'Zimmermann AG' });
  await openApp(owner);
  await openFromMore(page, 'Contacts');

  await tapButton(page, /Keller Bau/);
  await runMenuAction(page, 'Delete');
  await tapButton(page, 'Delete contact');
  await expectToast(page, 'can only be archived');
  await tapButton(page, 'Back');

  await page.getByRole('searchbox').fill('zimerman');
  await expect(getButton(page, /Keller Bau/)).toBeHidden();
  await tapButton(page, /Zimmermann AG/);
  await runMenuAction(page, 'Delete');
  await tapButton(page, 'Delete contact');
  await expectText(page, 'No matches');
});

test('a Member can edit a contact but not archive or delete it', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await createCustomer(owner);
  await openApp(await addMember(server, owner.companyId, 'member'));
  await openFromMore(page, 'Contacts');
  await tapButton(page, /Keller Bau/);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'More actions')).toBeHidden();
});
