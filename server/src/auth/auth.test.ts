import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { generateEmail } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/apiClient';
import { startTestServer } from '../../test/testServer';
import { createLogger } from '../logger';

const server = await startTestServer({ logger: createLogger('silent') });
const anonymous = createApiClient(server.url);
const INVALID_CODE = { status: 401, code: 'invalid_code' };
const NOT_SIGNED_IN = { status: 401, code: 'not_signed_in' };

beforeEach(() => server.clock.setTime('2027-01-07T10:00:00Z'));

async function requestCode(email = generateEmail()) {
  await anonymous.call('requestCode', { email });
  const [code] = server.getMailsTo(email.toLowerCase()).at(-1).text.match(/\d{6}/);
  return { email, code };
}

async function signIn() {
  return anonymous.call('verifyCode', await requestCode());
}

function getProfile(tokens) {
  return createApiClient(server.url, tokens).call('getProfile');
}

describe('sign-in codes', () => {
  it('creates a user whatever the letter case of the address', async () => {
    const session = await anonymous.call('verifyCode', await requestCode('Eva.Roth@Example.test'));
    expect(await getProfile(session)).toMatchObject({
      user: { email: 'eva.roth@example.test', displayName: 'Eva Roth' },
      memberships: [],
    });
  });

  it('does not store the code in plain text', async () => {
    const { email, code } = await requestCode();
    const row = await server.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(Object.values(row)).not.toContain(code);
  });

  it('accepts a code once, even for concurrent requests', async () => {
    const credentials = await requestCode();
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => anonymous.call('verifyCode', credentials)),
    );
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  it('rejects a code after ten minutes', async () => {
    const credentials = await requestCode();
    server.clock.setTime('2027-01-07T10:10:30Z');
    await expect(anonymous.call('verifyCode', credentials)).rejects.toMatchObject(INVALID_CODE);
  });

  it('rejects the correct code after five wrong attempts', async () => {
    const { email, code } = await requestCode();
    await Promise.allSettled(
      Array.from({ length: 5 }, () => anonymous.call('verifyCode', { email, code: 'wrong' })),
    );
    await expect(anonymous.call('verifyCode', { email, code })).rejects.toMatchObject(INVALID_CODE);
  });

  it('limits code requests per address', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);
    await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
  });

  it('lets 30 people sign in from one IP address', async () => {
    const sessions = await Promise.all(Array.from({ length: 30 }, signIn));
    expect(new Set(sessions.map(session => session.user.id)).size).toBe(30);
  });

  it('reports an SMTP failure', async () => {
    server.mailCatcher.setRejectionCode(451);
    onTestFinished(() => server.mailCatcher.setRejectionCode(null));
    await expect(requestCode()).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  });
});

describe('sessions', () => {
  it('expires a token after 30 minutes', async () => {
    const session = await signIn();
    server.clock.setTime('2027-01-07T10:31:00Z');
    await expect(getProfile(session)).rejects.toMatchObject(NOT_SIGNED_IN);
  });

  it('accepts a refresh token again when its response was lost', async () => {
    const session = await signIn();
    await anonymous.call('refreshSession', session);
    const retried = await anonymous.call('refreshSession', session);
    expect((await getProfile(retried)).user.id).toBe(session.user.id);
  });

  it('rejects a refresh token once its successor is in use', async () => {
    const session = await signIn();
    await getProfile(await anonymous.call('refreshSession', session));
    await expect(anonymous.call('refreshSession', session)).rejects.toMatchObject(NOT_SIGNED_IN);
  });

  it('revokes both tokens on sign-out', async () => {
    const session = await signIn();
    await createApiClient(server.url, session).call('signOut');
    await expect(getProfile(session)).rejects.toMatchObject(NOT_SIGNED_IN);
    await expect(anonymous.call('refreshSession', session)).rejects.toMatchObject(NOT_SIGNED_IN);
  });

  it('signs one user out of every device', async () => {
    const [phone, otherUser] = [await signIn(), await signIn()];
    const tablet = await anonymous.call('verifyCode', await requestCode(phone.user.email));
    await createApiClient(server.url, phone).call('signOutEverywhere');

    await expect(getProfile(phone)).rejects.toMatchObject(NOT_SIGNED_IN);
    await expect(getProfile(tablet)).rejects.toMatchObject(NOT_SIGNED_IN);
    await expect(anonymous.call('refreshSession', tablet)).rejects.toMatchObject(NOT_SIGNED_IN);
    expect((await getProfile(otherUser)).user).toEqual(otherUser.user);
  });
});

describe('the profile', () => {
  it('saves the name and language', async () => {
    const session = await signIn();
    const changes = { displayName: 'Zoë Müller', language: 'it' };
    await createApiClient(server.url, session).call('updateProfile', changes);
    expect((await getProfile(session)).user).toMatchObject(changes);
  });

  it('ignores an attempt to change the address', async () => {
    const session = await signIn();
    const client = createApiClient(server.url, session);
    expect(await client.call('updateProfile', { email: generateEmail() })).toEqual(session.user);
  });

  it('rejects an empty name', async () => {
    const client = createApiClient(server.url, await signIn());
    await expect(client.call('updateProfile', { displayName: ' ' })).rejects.toMatchObject({
      fields: { displayName: 'required' },
    });
  });
});
