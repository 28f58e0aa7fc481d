import { createUserClient } from '../dev/accounts';
import { OUTAGE_QUERY } from '../dev/fakeRegister';
import { expectText, fillFields, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 2: an unreachable register leads to manual entry', async ({
  page,
  server,
  openApp,
}) => {
  const client = await createUserClient(server);
  await openApp(client);

  await fillFields(page, { 'Company name or UID': OUTAGE_QUERY });
  await tapButton(page, 'Search the register');
  await expectText(page, 'The register cannot be reached');

  await tapButton(page, 'Enter details by hand');
  await fillFields(page, { 'Legal name': 'Roth Gartenbau', Postcode: '6003', Town: 'Luzern' });
  await selectOption(page, 'Legal form', 'Sole proprietorship');
  await tapButton(page, 'Continue');
  await selectOption(page, 'Fiscal year starts in', 'July');
  await tapButton(page, 'Create company');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await client.call('getCompany')).toMatchObject({
    legalName: 'Roth Gartenbau',
    legalForm: 'Einzelunternehmen',
    uid: null,
    fiscalYearStart: 7,
  });
});
