import { expectText, getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany, listInvoices, startInvoice } from './support/invoiceEditor';

test('acceptance check 6: without an e-mail address, Send offers to share the PDF', async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createInvoicingCompany(server, { customer: { email: null } });
  await openApp(owner);
  await startInvoice(page);
  await tapButton(page, 'Send');

  await expectText(page, 'This customer has no e-mail address');
  await expect(getButton(page, 'Send by e-mail')).toBeHidden();
  expect(await listInvoices(owner)).toMatchObject([{ status: 'draft', number: null }]);

  const sharedFile = page.waitForEvent('download');
  await tapButton(page, 'Issue and share PDF');
  expect((await sharedFile).suggestedFilename()).toMatch(/RE-00001\.pdf$/);
  expect(await listInvoices(owner)).toMatchObject([{ status: 'sent', number: 'RE-00001' }]);
});
