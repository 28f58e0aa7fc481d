import { addMember, createOwner } from '../dev/accounts';
import { createDraft } from '../dev/sampleRecords';
import { expectText, getButton, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const WRITE_ACTIONS = [/^Send/, /^Edit/, 'More actions'];

async function openInvoice(page) {
  await openTab(page, 'Invoices');
  await tapButton(page, /Keller Bau GmbH/);
  await expectText(page, 'Consulting');
}

test('acceptance check 11: a Viewer gets no edit or send action, and a direct update is refused', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const viewer = await addMember(server, owner.companyId, 'viewer');
  const { id, version } = await createDraft(owner);

  await openApp(owner);
  await openInvoice(page);
  for (const name of WRITE_ACTIONS) await expect(getButton(page, name)).toBeVisible();

  await openApp(viewer);
  await openInvoice(page);
  for (const name of WRITE_ACTIONS) await expect(getButton(page, name)).toHaveCount(0);

  await expect(viewer.call('updateInvoice', { id, lines: [] })).rejects.toMatchObject({
    status: 403,
  });
  await expect(viewer.call('sendInvoice', { id })).rejects.toMatchObject({ status: 403 });
  expect(await owner.call('getInvoice', { id })).toMatchObject({ status: 'draft', version });
});
