import { addMember, createOwner } from '../dev/accounts';
import { createDraft } from '../dev/sampleRecords';
import { expectText, getButton, runMenuAction, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInvoice } from './support/invoices';

test('a Member marks their draft as ready and deletes it, but cannot send it', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner.companyId, 'member');
  await createDraft(member);
  await openApp(member);
  await openInvoice(page, 'Keller Bau');

  await tapButton(page, 'Mark as ready');
  await expectText(page, 'Ready to send');
  await expect(getButton(page, 'Send')).toHaveCount(0);

  await runMenuAction(page, 'Delete draft');
  await tapButton(page, 'Delete draft');
  await expectText(page, 'No invoices yet');
});
