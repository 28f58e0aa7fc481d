import { createInMemoryApi } from '../../../dev/inMemoryApi/inMemoryApi';
import { SESSION_KEY } from '../../src/store/storageKeys';
import { createFakeDevice } from './fakeDevice';

export const TOKENS = { token: 'token', refreshToken: 'refresh-token' };

/** Adds a company with the customer "Keller Bau GmbH" and the item "Consulting". */
export async function createCompany(api, overrides = {}) {
  const { id } = await api.call('createCompany', {
    legalName: 'Muster AG',
    vatRegistered: true,
    vatNumber: 'CHE-123.456.788',
    address: { zip: '8001', city: 'Zürich' },
    iban: 'CH9300762011623852957',
    ...overrides,
  });
  const call = (name, input = {}) => api.call(name, input, { companyId: id });
  const records = api.companies.get(id);
  return {
    id,
    call,
    records,
    listInvoices: () => [...records.invoices.values()],
    customer: await call('createContact', {
      name: 'Keller Bau GmbH',
      email: 'office@keller.example',
      address: { zip: '3011', city: 'Bern' },
    }),
    item: await call('createItem', {
      name: 'Consulting',
      unit: 'h',
      unitPriceChf: '150',
      discountPct: '10',
    }),
  };
}

/** An in-memory Api with one company, and a device on which its Owner is signed in. */
export async function createTestEnvironment(companyOverrides = {}) {
  const api = createInMemoryApi({
    id: crypto.randomUUID(),
    email: 'anna@muster.example',
    displayName: 'Anna Meier',
    language: 'en',
    createdAt: new Date().toISOString(),
  });
  const device = createFakeDevice();
  const company = await createCompany(api, companyOverrides);
  const session = { profile: await api.call('getProfile', {}), preferredCompanyId: company.id };
  await api.setTokens(TOKENS);
  await device.storage.setItem(SESSION_KEY, JSON.stringify(session));
  return { api, device, company };
}
