import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { invalidateRecords } from '../src/services/baseService';
import { contactService, useGetContactQuery } from '../src/services/contacts';
import { createTestEnvironment } from './support/testEnvironment';
import { advanceTime, startStore } from './support/testStore';

async function refetchQueries(store) {
  store.dispatch(invalidateRecords());
  await advanceTime();
}

/** `results` holds the hook's result for each render after the first load. */
async function renderContactQuery() {
  const { company, ...environment } = await createTestEnvironment();
  const store = await startStore(environment);
  const results = [];
  renderHook(() => results.push(useGetContactQuery({ id: company.customer.id })), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(() => advanceTime());
  results.length = 0;
  return { company, store, results };
}

async function loadContactPages(pageCount) {
  const { api, device, company } = await createTestEnvironment();
  for (let index = 0; index < pageCount; index++) {
    await company.call('createContact', { name: `Customer ${index}` });
  }
  const store = await startStore({ api, device });
  const { initiate, select } = contactService.endpoints.listContacts;
  for (let index = 0; index < pageCount; index++) {
    await store.dispatch(initiate({ limit: 1 }, { direction: 'forward' }));
  }
  return { api, device, store, getList: () => select({ limit: 1 })(store.getState()) };
}

test('a refetch that returns the same data renders nothing', async () => {
  const { store, results } = await renderContactQuery();
  await act(() => refetchQueries(store));

  expect(results).toEqual([]);
});

test('a refetch that returns other data renders it once', async () => {
  const { company, store, results } = await renderContactQuery();
  await company.call('updateContact', { id: company.customer.id, name: 'Keller Holz AG' });
  await act(() => refetchQueries(store));

  expect(results.map(result => result.currentData.name)).toEqual(['Keller Holz AG']);
});

test('a refetch that fails renders its error', async () => {
  const { company, store, results } = await renderContactQuery();
  await company.call('deleteContact', { id: company.customer.id });
  await act(() => refetchQueries(store));

  expect(results.map(result => result.error.code)).toEqual(['not_found']);
});

test('paging keeps every loaded page', async () => {
  const { getList } = await loadContactPages(13);

  expect(getList().data.pages).toHaveLength(13);
});

test('a write refetches at most ten pages of a list, and the rest can be loaded again', async () => {
  const { api, store, getList } = await loadContactPages(13);
  const call = jest.spyOn(api, 'call');
  await refetchQueries(store);

  expect(call).toHaveBeenCalledTimes(10);
  expect(getList().data.pages).toHaveLength(10);
  expect(getList().hasNextPage).toBe(true);
});

test('only the first ten pages of a list are stored for offline use', async () => {
  const { device } = await loadContactPages(13);
  await advanceTime();

  const keys = await device.storage.getAllKeys();
  expect(keys.filter(key => /limit=1\b/.test(key))).toHaveLength(10);
});
