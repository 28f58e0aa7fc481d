import { beforeEach, expect, test } from '@jest/globals';
import { contactService } from '../src/services/contacts';
import { FRESH_READ } from '../src/services/invoiceEditor';
import { itemService } from '../src/services/items';
import { createOfflineCache } from '../src/store/offlineCache';
import { refreshProfile, signOut, switchCompany } from '../src/store/sessionThunks';
import { selectIsOnline } from '../src/store/slices/connectivity';
import { createCompany, createTestEnvironment } from './support/testEnvironment';
import { advanceTime, reconnectStore, startStore } from './support/testStore';

let api, device, company, store;

async function readContacts(input = {}) {
  const { data, error } = await store.dispatch(
    contactService.endpoints.listContacts.initiate(input, FRESH_READ),
  );
  await advanceTime();
  return error
    ? { errorCode: error.code }
    : { names: data.pages[0].items.map(contact => contact.name) };
}

beforeEach(async () => {
  ({ api, device, company } = await createTestEnvironment());
  store = await startStore({ api, device });
  await readContacts();
});

test('a read falls back to the stored response when the network is up but the server is down', async () => {
  api.isReachable = false;

  expect(await readContacts()).toEqual({ names: ['Keller Bau GmbH'] });
  expect(selectIsOnline(store.getState())).toBe(false);
});

test('stored responses survive a restart', async () => {
  api.isReachable = false;
  store = await startStore({ api, device });

  expect(await readContacts()).toEqual({ names: ['Keller Bau GmbH'] });
});

test('reads are fresh again after reconnecting', async () => {
  await company.call('createContact', { name: 'Aebi AG' });
  api.isReachable = false;
  await readContacts();
  await reconnectStore(store, api);

  expect(await readContacts()).toEqual({ names: ['Aebi AG', 'Keller Bau GmbH'] });
});

test('a rejection is not hidden by a stored response', async () => {
  api.injectFault('listContacts', { type: 'rejection', code: 'forbidden' });

  expect(await readContacts()).toEqual({ errorCode: 'forbidden' });
});

test('search results are not stored', async () => {
  await readContacts({ q: 'Keller' });
  api.isReachable = false;

  expect(await readContacts({ q: 'Keller' })).toEqual({ errorCode: 'network_error' });
});

test("a company switch while offline never shows the previous company's data", async () => {
  const otherCompany = await createCompany(api, { legalName: 'Other AG' });
  await store.dispatch(refreshProfile());
  api.isReachable = false;
  await store.dispatch(switchCompany(otherCompany.id));
  expect(await readContacts()).toEqual({ errorCode: 'network_error' });

  await store.dispatch(switchCompany(company.id));
  expect(await readContacts()).toEqual({ names: ['Keller Bau GmbH'] });
});

test('signing out clears the cache, and a late response does not refill it', async () => {
  expect(device.listStoredKeys('cache/')).not.toEqual([]);
  api.injectFault('listContacts', { type: 'slow', delayMs: 5000 });
  void store.dispatch(contactService.endpoints.listContacts.initiate({}, FRESH_READ));
  await advanceTime();
  await store.dispatch(signOut());
  await advanceTime(10_000);

  expect(device.listStoredKeys('cache/')).toEqual([]);
});

test('signing out deletes picked and downloaded files', async () => {
  device.temporaryFiles.add('Rechnung.pdf');
  await store.dispatch(signOut());

  expect([...device.temporaryFiles]).toEqual([]);
});

test('removal from a company clears its cache on the next request', async () => {
  api.companies.delete(company.id);
  await readContacts();

  expect(device.listStoredKeys('cache/')).toEqual([]);
});

test('items beyond the first page are prefetched', async () => {
  for (let index = 0; index < 200; index++) {
    await company.call('createItem', { name: `Article ${index}`, unitPriceChf: '1' });
  }
  await startStore({ api, device });
  api.isReachable = false;
  store = await startStore({ api, device });

  const { initiate } = itemService.endpoints.listItems;
  await store.dispatch(initiate({ limit: 200 }));
  const { data } = await store.dispatch(initiate({ limit: 200 }, { direction: 'forward' }));
  expect(data.pages[1].items).toMatchObject([{ name: 'Consulting' }]);
});

test('the oldest response is evicted beyond 600 entries', async () => {
  const cache = createOfflineCache(device.storage);
  const scope = { userId: 'user', companyId: 'company' };
  for (let index = 0; index <= 600; index++) cache.write(scope, `/invoices/${index}`, { index });
  await cache.waitForWrites();

  expect(await cache.read(scope, '/invoices/0')).toBeNull();
  expect(await cache.read(scope, '/invoices/1')).toEqual({ index: 1 });
});
