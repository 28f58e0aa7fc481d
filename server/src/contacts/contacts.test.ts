import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

async function listNames(client, input = {}) {
  const { items } = await client.call('listContacts', input);
  return items.map(contact => contact.name);
}

describe('the contact list', async () => {
  const client = await createOwner(server);
  for (const contact of [
    { name: 'Keller Bau GmbH', uid: 'CHE-123.456.788', address: { zip: '3011', city: 'Bern' } },
    { firstName: 'Anna', lastName: 'Müller', email: 'anna@example.ch', phone: '+41 79 123 45 67' },
    { name: 'Étoile Sàrl', type: 'supplier' },
    { name: 'bernasconi SA', type: 'both' },
  ]) {
    await client.call('createContact', contact);
  }

  it('pages by name, ignoring case and accents', async () => {
    const { items, nextCursor } = await client.call('listContacts', { limit: 2 });
    expect(items.map(contact => contact.name)).toEqual(['Anna Müller', 'bernasconi SA']);
    expect(await listNames(client, { cursor: nextCursor })).toEqual([
      'Étoile Sàrl',
      'Keller Bau GmbH',
    ]);
  });

  it.each([
    ['customer', ['Anna Müller', 'bernasconi SA', 'Keller Bau GmbH']],
    ['supplier', ['bernasconi SA', 'Étoile Sàrl']],
    ['both', ['bernasconi SA']],
  ])('includes contacts of both types in the filter %s', async (type, expected) => {
    expect(await listNames(client, { type })).toEqual(expected);
  });

  it.each([
    ['mueller', ['Anna Müller']],
    ['Müler Anna', ['Anna Müller']],
    ['Kelelr', ['Keller Bau GmbH']],
    ['etoile', ['Étoile Sàrl']],
    ['anna@example.ch', ['Anna Müller']],
    ['079 123 45 67', ['Anna Müller']],
    ['CHE123456788', ['Keller Bau GmbH']],
    ['CHE-123.456.789', []],
    ['bern', ['bernasconi SA', 'Keller Bau GmbH']],
    ['%', []],
    ['...', []],
    ['😀😀', []],
  ])('answers the search %j with %j', async (q, expected) => {
    expect(await listNames(client, { q })).toEqual(expected);
  });

  it('pages through search results', async () => {
    const { nextCursor } = await client.call('listContacts', { q: 'bern', limit: 1 });
    expect(await listNames(client, { q: 'bern', cursor: nextCursor })).toEqual(['Keller Bau GmbH']);
  });
});

it('finds a misspelt name that sorts after hundreds of others', async () => {
  const client = await createOwner(server);
  const names = [...Array.from({ length: 500 }, (_, index) => `Ammann ${index}`), 'Zimmermann'];
  await client.upload('importContacts', {
    fileName: 'names.csv',
    bytes: Buffer.from(['Name', ...names].join('\n')),
  });
  expect(await listNames(client, { q: 'Zimermann' })).toEqual(['Zimmermann']);
});

it('changes only the fields and address parts that are sent', async () => {
  const contact = await createCustomer(owner, { phone: '031 000 00 00' });
  await owner.call('updateContact', { id: contact.id, email: '', address: { zip: '3012' } });
  expect(await owner.call('getContact', { id: contact.id })).toEqual({
    ...contact,
    email: null,
    address: { ...contact.address, zip: '3012' },
    updatedAt: expect.any(String),
  });
});

it('renames a person whose last name changes', async () => {
  const { id } = await owner.call('createContact', { firstName: 'Anna', lastName: 'Müller' });
  expect((await owner.call('updateContact', { id, lastName: 'Frei' })).name).toBe('Anna Frei');
});

it('lists an archived contact only in the archive', async () => {
  const client = await createOwner(server);
  const { id, name } = await createCustomer(client);
  await client.call('updateContact', { id, archived: true });
  expect(await listNames(client)).toEqual([]);
  expect(await listNames(client, { archived: true })).toEqual([name]);
});

describe('a Member', async () => {
  const member = await addMember(server, owner.companyId, 'member');

  it('can save a whole record whose archived flag is unchanged', async () => {
    const contact = await createCustomer(member);
    const saved = await member.call('updateContact', { ...contact, name: 'Keller AG' });
    expect(saved.name).toBe('Keller AG');
  });

  it.each([true, false])('cannot change archived to %s', async archived => {
    const { id } = await createCustomer(owner);
    await owner.call('updateContact', { id, archived: !archived });
    await expect(member.call('updateContact', { id, archived })).rejects.toMatchObject({
      status: 403,
    });
  });

  it('cannot delete a contact', async () => {
    const { id } = await createCustomer(member);
    await expect(member.call('deleteContact', { id })).rejects.toMatchObject({ status: 403 });
  });
});

describe('deleting', () => {
  it('removes an unused contact', async () => {
    const { id } = await createCustomer(owner);
    await owner.call('deleteContact', { id });
    await expect(owner.call('getContact', { id })).rejects.toMatchObject({ status: 404 });
  });

  it.each([
    ['contact_has_drafts', createDraft],
    ['contact_has_invoices', createSentInvoice],
  ])('is refused with %s', async (code, createInvoice) => {
    const { contactId: id } = await createInvoice(owner);
    await expect(owner.call('deleteContact', { id })).rejects.toMatchObject({ status: 409, code });
  });

  it('names any other table that references the contact', async () => {
    const { id } = await createCustomer(owner);
    await sql`
      create table orders (contact_id uuid, company_id uuid,
        foreign key (contact_id, company_id) references contacts)
    `.execute(server.db);
    await sql`insert into orders values (${id}, ${owner.companyId})`.execute(server.db);
    await expect(owner.call('deleteContact', { id })).rejects.toMatchObject({
      code: 'contact_in_use',
      params: { recordType: 'orders' },
    });
  });
});

it.each(['getContact', 'updateContact', 'deleteContact'])(
  "%s answers 404 for another company's contact",
  async name => {
    const { id } = await createCustomer(await createOwner(server));
    await expect(owner.call(name, { id })).rejects.toMatchObject({ status: 404 });
  },
);
