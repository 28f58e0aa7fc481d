import { createOwner, generateEmail } from '../dev/accounts';
import {
  expectText,
  expectToast,
  fillFields,
  openFromMore,
  openTab,
  selectOption,
  signInWithCode,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

function readStoredData(page) {
  return page.evaluate('JSON.stringify(localStorage)');
}

test('an invited person signs in, works, and loses the company when removed', async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const email = generateEmail('luca.rossi');
  const inviteePage = await browser.newPage();

  await test.step('the Owner invites', async () => {
    await openApp(owner);
    await openFromMore(page, 'Team');
    await tapButton(page, 'Invite someone');
    await expectText(page, 'wages included');
    await fillFields(page, { 'E-mail address': email });
    await selectOption(page, 'Role', /^Operator/);
    await tapButton(page, 'Send invite');
    await expect
      .poll(() => server.getMailsTo(email))
      .toMatchObject([{ subject: 'Invitation to join Muster AG on Treuva' }]);
  });

  await test.step('the invitee lands in the company and writes a note', async () => {
    await signInWithCode(inviteePage, server, email);
    await openTab(inviteePage, 'More');
    await tapButton(inviteePage, 'Notes');
    await tapButton(inviteePage, 'Add note');
    await fillFields(inviteePage, { Note: 'Year-end closing is in March.' });
    await tapButton(inviteePage, 'Save note');
    await expect.poll(() => readStoredData(inviteePage)).toContain('Year-end closing');
  });

  await test.step('the Owner changes the role', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Team');
    await tapButton(page, /Luca Rossi/);
    await tapButton(page, 'Change role');
    await tapOption(page, /^Member/);
    await expectToast(page, 'Role changed');
  });

  await test.step('the Owner removes the invitee', async () => {
    await tapButton(page, /Luca Rossi.*Member/);
    await tapButton(page, 'Remove from team');
    await expectText(page, 'Luca Rossi loses access at once');
    await tapButton(page, 'Remove from team');
    await expectToast(page, 'Removed from the team');
  });

  await test.step('the next request clears the company from the phone', async () => {
    await tapButton(inviteePage, 'Back');
    await tapButton(inviteePage, 'Activity');
    await expectToast(inviteePage, 'You no longer have access to Muster AG.');
    await expectText(inviteePage, 'Set up your company');
    await expect
      .poll(() => readStoredData(inviteePage))
      .not.toMatch(new RegExp(`${owner.companyId}|Muster AG|Year-end closing`));
  });

  await inviteePage.close();
});
