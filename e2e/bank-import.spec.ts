import { createOwner } from '../dev/accounts';
import { createDraft } from '../dev/sampleRecords';
import { expectText, getButton, tapButton, tapFilter } from './support/actions';
import { chooseStatement, openBank } from './support/bank';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('an imported statement pays a sent invoice', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { id } = await createDraft(owner);
  await openApp(owner);
  await openInvoice(page, 'Keller Bau');
  await tapButton(page, 'Send');
  await tapButton(page, 'Send by e-mail');
  await expect(getButton(page, 'Record payment')).toBeVisible();
  await tapButton(page, 'Back');

  const { total, reference } = await owner.call('getInvoice', { id });
  await openBank(page);
  await chooseStatement(page, [{ amount: total, reference, counterparty: 'Keller Bau GmbH' }]);
  await tapButton(page, 'Done');
  await expectText(page, 'Bank and books agree');

  await tapFilter(page, 'Booked');
  await tapButton(page, /Keller Bau/);
  await tapButton(page, 'Show invoice');
  await expectText(page, 'This invoice is settled and locked.');
});

test('a statement of another account is imported after a question', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server));
  await openBank(page);
  await chooseStatement(page, [{ amount: '50.00', counterparty: 'Luca Rossi' }], {
    iban: 'CH5800791123000889012',
  });
  await expectText(page, 'CH58 0079 1123 0008 8901 2');
  await tapButton(page, 'Import anyway');
  await tapButton(page, 'Done');
  await expectText(page, 'Luca Rossi');
});
