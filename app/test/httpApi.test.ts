import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createHttpApi } from '../src/api/httpApi';
import { createFakeDevice } from './support/fakeDevice';
import { startTokenServer } from './support/tokenServer';

const FILE = {
  uri: 'file:///receipt.pdf',
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1,
};

let server, device, api;

async function transferFile({ url, headers }) {
  const response = await fetch(url, { headers });
  return { status: response.status, data: await response.json() };
}

function createApi(defaultServerUrl = server.url) {
  return createHttpApi({ device, defaultServerUrl, allowsHttp: true });
}

function expectFailure(request, code) {
  return expect(request).rejects.toMatchObject({ failure: { code } });
}

beforeEach(async () => {
  server = await startTokenServer();
  device = {
    ...createFakeDevice(),
    fileTransfer: { upload: transferFile, download: transferFile },
  };
  api = createApi();
  await api.setTokens({ token: 'expired', refreshToken: 'refresh-0' });
});

afterEach(() => server.close());

test('simultaneous requests with an expired token share one refresh', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => api.call('getCompany', {})));

  expect(responses).toMatchObject(Array(3).fill({ authorization: 'Bearer token-1' }));
  expect(server.usedRefreshTokens).toEqual(['refresh-0']);
});

test('the retry after a refresh keeps the company and the idempotency key', async () => {
  const headers = await api.call(
    'sendInvoice',
    { id: 'a' },
    { companyId: 'b', idempotencyKey: 'c' },
  );

  expect(headers).toMatchObject({ 'x-company-id': 'b', 'idempotency-key': 'c' });
});

test('a lost refresh response keeps the session, and the next request refreshes again', async () => {
  server.dropsRefreshResponses = true;
  await expectFailure(api.call('getCompany', {}), 'network_error');

  server.dropsRefreshResponses = false;
  expect(await api.call('getCompany', {})).toMatchObject({ authorization: 'Bearer token-2' });
  expect(server.usedRefreshTokens).toEqual(['refresh-0', 'refresh-0']);
});

test('a revoked refresh token fails with not_signed_in', async () => {
  await api.setTokens({ token: 'expired', refreshToken: 'revoked' });

  await expectFailure(api.call('getCompany', {}), 'not_signed_in');
});

test('an upload with an expired token is repeated after the refresh', async () => {
  expect(await api.upload('uploadFile', {}, FILE)).toMatchObject({
    authorization: 'Bearer token-1',
  });
});

test('a download with an expired token is repeated after the refresh', async () => {
  expect(await api.download('downloadFile', { id: 'a' })).toMatchObject({
    authorization: 'Bearer token-1',
  });
});

test('refreshed tokens survive a restart', async () => {
  await api.call('getCompany', {});
  const restartedApi = createApi();
  await restartedApi.restoreSession();

  expect(await restartedApi.call('getCompany', {})).toMatchObject({
    authorization: 'Bearer token-1',
  });
});

test('tokens stored for another server are not restored', async () => {
  expect(await createApi(`${server.url}/other`).restoreSession()).toBe(false);
});

test.each([200, 502])(
  'an HTML page with status %i counts as an unreachable server',
  async status => {
    server.proxyPageStatus = status;

    await expectFailure(api.call('getCompany', {}), 'network_error');
  },
);

test('a file above the size limit is rejected on the device', async () => {
  const upload = api.upload('uploadFile', {}, { ...FILE, sizeBytes: 25 * 1024 * 1024 + 1 });

  await expectFailure(upload, 'file_too_large');
});
