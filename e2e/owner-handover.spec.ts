import { addMember, createOwner, generateEmail } from '../dev/accounts';
import { expectText, expectToast, getButton, openFromMore, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('the only Owner can leave after appointing another one', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const successor = await addMember(server, owner.companyId, 'admin', generateEmail('nina.graf'));
  await openApp(owner);
  await openFromMore(page, 'Team');

  await tapButton(page, /Anna Meier.*You/);
  await expectText(page, 'You are the only Owner');
  await expect(getButton(page, 'Leave company')).toHaveCount(0);
  await tapButton(page, 'Close');

  await tapButton(page, /Nina Graf/);
  await tapButton(page, 'Make Owner');
  await expectText(page, 'Nina Graf gets every right');
  await tapButton(page, 'Make Owner');
  await expectToast(page, 'Role changed');

  await tapButton(page, /Anna Meier.*You/);
  await tapButton(page, 'Leave company');
  await expectText(page, 'You lose access to Muster AG');
  await tapButton(page, 'Leave company');
  await expectText(page, 'Set up your company');

  await openApp(successor);
  await openFromMore(page, 'Activity');
  await expectText(page, 'Admin → Owner');
  await expectText(page, 'Anna Meier left the team');
});
