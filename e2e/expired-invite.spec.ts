import { createOwner, generateEmail } from '../dev/accounts';
import {
  expectText,
  expectToast,
  getButton,
  openFromMore,
  openTab,
  signInWithCode,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('an expired invite says so, and works again once it is resent', async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const { id, email } = await owner.call('inviteMember', {
    email: generateEmail(),
    role: 'viewer',
  });
  await server.db
    .updateTable('memberships')
    .set({ invitedAt: '2025-03-01T10:00:00Z' })
    .where('id', '=', id)
    .execute();

  const inviteePage = await browser.newPage();
  await signInWithCode(inviteePage, server, email);
  await expectText(inviteePage, 'Your invite to Muster AG expired on 15.03.2025.');

  await openApp(owner);
  await openFromMore(page, 'Team');
  await tapButton(page, /Expired/);
  await tapButton(page, 'Resend invite');
  await expectToast(page, 'is on its way');

  await inviteePage.reload();
  await openTab(inviteePage, 'More');
  await expect(getButton(inviteePage, /Muster AG\s*Viewer/)).toBeVisible();
  await expect(getButton(inviteePage, 'Team')).toHaveCount(0);
  await inviteePage.close();
});
