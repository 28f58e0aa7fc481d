import { expectText, fillFields, getButton, getText, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

const PREFETCHED_PATHS = ['/company', '/contacts?', '/items?'];

function waitForPrefetch(page) {
  return page.waitForFunction(
    paths => paths.every(path => Object.keys(localStorage).some(key => key.includes(path))),
    PREFETCHED_PATHS,
  );
}

test('a draft written offline survives a reload and reaches the server exactly once', async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createInvoicingCompany(server);
  await openApp(owner);
  await waitForPrefetch(page);

  // Only the API is blocked, because a browser, unlike a phone, needs the network to reload the app.
  await page.route(`${server.appUrl}/api/**`, route => route.abort());
  await startInvoice(page);
  await fillFields(page, { 'Message to the customer': 'Written on the train' });
  await expect(getButton(page, 'Send')).toBeDisabled();

  await page.reload();
  await openTab(page, 'Invoices');
  await expectText(page, 'Waiting to sync');
  expect(await listInvoices(owner)).toEqual([]);

  await page.unrouteAll();
  await expect(getText(page, 'Waiting to sync')).toBeHidden();
  await expect(getButton(page, /Keller Bau GmbH/)).toHaveCount(1);
  expect(await listInvoices(owner)).toMatchObject([
    { status: 'draft', total: '145.95', message: 'Written on the train' },
  ]);
});

test('a save whose response is lost is replayed without making a conflict copy', async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createInvoicingCompany(server);
  await openApp(owner);
  await startInvoice(page);
  await tapButton(page, 'Save draft');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Increase quantity: Consulting');

  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  const [{ id }] = await listInvoices(owner);
  await page.route(`${server.appUrl}/api/invoices/${id}`, dropResponse, { times: 1 });
  await tapButton(page, 'Save draft');

  await expectText(page, 'Waiting to sync');
  await expect(getText(page, 'Waiting to sync')).toBeHidden();
  expect(await listInvoices(owner)).toMatchObject([{ id, total: '291.85' }]);
});
