import { addMember } from '../dev/accounts';
import { createDraft } from '../dev/sampleRecords';
import { expectText, expectToast, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvoicingCompany } from './support/invoiceEditor';

test('acceptance check 5: Send numbers and mails a draft, and another member sees its posting', async ({
  page,
  server,
  openApp,
}) => {
  const { owner, customer } = await createInvoicingCompany(server);
  await createDraft(owner, { contactId: customer.id });
  await openApp(owner);
  await openTab(page, 'Invoices');
  await tapButton(page, /Keller Bau GmbH/);
  await tapButton(page, 'Send');
  await tapButton(page, 'Send by e-mail');
  await expectToast(page, 'RE-00001');

  await openApp(await addMember(server, owner.companyId, 'member'));
  await openTab(page, 'Invoices');
  await tapButton(page, /RE-00001/);
  await expectText(page, /^Sent$/);
  await expectText(page, /1100/);
  await expectText(page, /3200/);
  await expect
    .poll(() => server.getMailsTo(customer.email))
    .toMatchObject([{ subject: expect.stringContaining('RE-00001') }]);
});
