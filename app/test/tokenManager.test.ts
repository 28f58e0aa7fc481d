import { beforeEach, expect, test } from '@jest/globals';
import { RequestError } from '../src/api/requestError';
import { createTokenManager } from '../src/api/tokenManager';
import { createFakeDevice } from './support/fakeDevice';

const NOT_SIGNED_IN = new RequestError({ code: 'not_signed_in', message: 'The token is expired.' });

let secretStorage, tokenManager, refreshCount, onRefresh;

async function sendRequest(token) {
  if (!token || token === 'expired') throw NOT_SIGNED_IN;
  return token;
}

/** Returns a request during whose first attempt `action` runs. */
function createInterruptedRequest(action) {
  return async token => {
    if (token === 'expired') await action();
    return sendRequest(token);
  };
}

beforeEach(async () => {
  ({ secretStorage } = createFakeDevice());
  refreshCount = 0;
  onRefresh = () => undefined;
  tokenManager = createTokenManager({
    secretStorage,
    getServerUrl: () => 'https://treuva.example',
    async exchangeRefreshToken() {
      await onRefresh();
      refreshCount += 1;
      return { token: `token-${refreshCount}`, refreshToken: `refresh-${refreshCount}` };
    },
  });
  await tokenManager.setTokens({ token: 'expired', refreshToken: 'refresh-0' });
});

test('a 401 that arrives after another request has refreshed starts no second refresh', async () => {
  const request = createInterruptedRequest(() => tokenManager.sendWithToken(sendRequest));

  expect(await tokenManager.sendWithToken(request)).toBe('token-1');
  expect(refreshCount).toBe(1);
});

test('signing out during a refresh does not store the new tokens', async () => {
  onRefresh = () => tokenManager.setTokens(null);

  await expect(tokenManager.sendWithToken(sendRequest)).rejects.toBeInstanceOf(RequestError);
  expect(await secretStorage.read()).toBeNull();
});

test('a request that is still rejected after the refresh is not repeated again', async () => {
  await expect(tokenManager.sendWithToken(() => sendRequest('expired'))).rejects.toBe(
    NOT_SIGNED_IN,
  );
  expect(refreshCount).toBe(1);
});

test('another rejection starts no refresh', async () => {
  const forbidden = new RequestError({
    code: 'forbidden',
    message: 'The role does not allow this.',
  });

  await expect(tokenManager.sendWithToken(() => Promise.reject(forbidden))).rejects.toBe(forbidden);
  expect(refreshCount).toBe(0);
});

test("a request is never repeated with the next user's token", async () => {
  const request = createInterruptedRequest(async () => {
    await tokenManager.setTokens(null);
    await tokenManager.setTokens({ token: 'other-user', refreshToken: 'other-refresh' });
  });

  await expect(tokenManager.sendWithToken(request)).rejects.toBeInstanceOf(RequestError);
});
