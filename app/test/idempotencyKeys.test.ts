import { RequestError } from '../src/api/requestError';
import { baseQuery } from '../src/services/baseQuery';

const REQUEST = { name: 'recordPayment', input: { id: 'invoice', amount: '100.00' } };

it.each([
  ['timeout', ['key-1', 'key-1']],
  ['internal_error', ['key-1', 'key-1']],
  ['overpayment', ['key-1', 'key-2']],
])('a write repeated after %s carries the keys %j', async (code, expectedKeys) => {
  const sentKeys = [];
  let keyCount = 0;
  const api = {
    call(_name, _input, { idempotencyKey }) {
      sentKeys.push(idempotencyKey);
      return Promise.reject(new RequestError({ code, message: code }));
    },
  };
  const store = {
    extra: { api, device: { createUuid: () => `key-${++keyCount}` }, unansweredWrites: new Map() },
    getState: () => ({ session: { profile: null }, connectivity: { isOnline: true } }),
    dispatch: action => action,
  };

  await baseQuery(REQUEST, store);
  await baseQuery(REQUEST, store);
  expect(sentKeys).toEqual(expectedKeys);
});
