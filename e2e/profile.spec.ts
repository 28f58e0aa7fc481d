import { createOwner, createUserClient } from '../dev/accounts';
import {
  expectText,
  fillFields,
  getButton,
  openFromMore,
  tapButton,
  tapOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openProfile(page) {
  await openFromMore(page, /Anna Meier/);
}

test('the user changes their name and language', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server));
  await openProfile(page);
  await tapButton(page, /^Your name/);
  await fillFields(page, { 'Your name': 'Anna Meier-Favre' });
  await tapButton(page, 'Save');
  await tapButton(page, /^Language/);
  await tapOption(page, 'Français');
  await expect(getButton(page, /^Votre nom\s*Anna Meier-Favre/)).toBeVisible();
});

test('signing out everywhere ends the session on another device too', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const otherDevice = await createUserClient(server, owner.user.email);
  await openApp(owner);
  await openProfile(page);
  await tapButton(page, /^Sign out everywhere/);
  await tapButton(page, 'Sign out everywhere');
  await expectText(page, 'Sign in or sign up');
  await expect(otherDevice.call('getProfile')).rejects.toMatchObject({ status: 401 });
});
