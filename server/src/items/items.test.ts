import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { createSampleImage } from '../../../dev/sampleImage';
import { createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

function createItem(overrides = {}, client = owner) {
  return client.call('createItem', { name: 'Consulting', unitPriceChf: '150', ...overrides });
}

describe('items on invoices', () => {
  it('copies price, discount and VAT rate into a line', async () => {
    const item = await createItem({ discountPct: '10', unit: 'h' });
    const draft = await createDraft(owner, { lines: [{ itemId: item.id, quantity: '2' }] });
    expect(draft).toMatchObject({ total: '291.85', lines: [{ name: 'Consulting', unit: 'h' }] });
  });

  it.each([
    ['180', '180.00'],
    ['0', '0.00'],
    [null, '150.00'],
  ])('prices a variant with the override %s at %s', async (priceOverrideChf, expected) => {
    const item = await createItem({ variants: [{ name: 'Senior', priceOverrideChf }] });
    const draft = await createDraft(owner, {
      lines: [{ itemId: item.id, variantId: item.variants[0].id }],
    });
    expect(draft.lines[0]).toMatchObject({ variantName: 'Senior', unitPrice: expected });
  });

  it('keeps a draft line when its item is deleted', async () => {
    const item = await createItem();
    const draft = await createDraft(owner, { lines: [{ itemId: item.id }] });
    await owner.call('deleteItem', { id: item.id });
    const { lines } = await owner.call('getInvoice', { id: draft.id });
    expect(lines).toMatchObject([{ itemId: null, name: 'Consulting', unitPrice: '150.00' }]);
  });

  it('does not delete an item that is on an issued invoice', async () => {
    const { id } = await createItem();
    await createSentInvoice(owner, { lines: [{ itemId: id }] });
    await expect(owner.call('deleteItem', { id })).rejects.toMatchObject({ code: 'item_in_use' });
  });

  it('deletes an item that is only on a cancelled draft', async () => {
    const { id } = await createItem();
    const draft = await createDraft(owner, { lines: [{ itemId: id }] });
    await owner.call('cancelInvoice', { id: draft.id });
    await owner.call('deleteItem', { id });
    await expect(owner.call('getItem', { id })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('keeps the variant name on an issued invoice when the variant is removed', async () => {
    const item = await createItem({ variants: [{ name: 'Senior' }] });
    const { id } = await createSentInvoice(owner, {
      lines: [{ itemId: item.id, variantId: item.variants[0].id }],
    });
    await owner.call('updateItem', { id: item.id, variants: [] });
    expect((await owner.call('getInvoice', { id })).lines[0].variantName).toBe('Senior');
  });
});

describe('updateItem', () => {
  it('keeps the id of a renamed and moved variant', async () => {
    const { id, variants } = await createItem({ variants: [{ name: 'S' }, { name: 'M' }] });
    await owner.call('updateItem', {
      id,
      variants: [{ id: variants[1].id, name: 'Medium' }, { name: 'L' }],
    });
    expect((await owner.call('getItem', { id })).variants).toMatchObject([
      { id: variants[1].id, name: 'Medium' },
      { name: 'L' },
    ]);
  });

  it('keeps the fields that the request leaves out', async () => {
    const { fileId } = await owner.upload('uploadFile', await createSampleImage());
    const item = await createItem({ imageFileIds: [fileId], variants: [{ name: 'S' }] });
    await owner.call('updateItem', { id: item.id, unit: 'h' });
    expect(await owner.call('getItem', { id: item.id })).toEqual({ ...item, unit: 'h' });
  });

  it('rewrites no variant or file link that is unchanged', async () => {
    const { fileId } = await owner.upload('uploadFile', await createSampleImage());
    const item = await createItem({ imageFileIds: [fileId], variants: [{ name: 'S' }] });
    const rowVersionQuery = sql`
      select xmin from item_variants where item_id = ${item.id}
      union all select xmin from item_files where item_id = ${item.id}`;
    const { rows: expectedVersions } = await rowVersionQuery.execute(server.db);
    await owner.call('updateItem', { ...item, unit: 'h' });
    expect((await rowVersionQuery.execute(server.db)).rows).toEqual(expectedVersions);
  });

  it('moves a file from the images to the attachments', async () => {
    const { fileId } = await owner.upload('uploadFile', await createSampleImage());
    const { id } = await createItem({ imageFileIds: [fileId] });
    const changes = { id, imageFileIds: [], attachmentFileIds: [fileId] };
    await owner.call('updateItem', changes);
    expect(await owner.call('getItem', { id })).toMatchObject(changes);
  });

  it('keeps both of two concurrent changes', async () => {
    const { id } = await createItem();
    await Promise.all([
      owner.call('updateItem', { id, unit: 'h' }),
      owner.call('updateItem', { id, name: 'Audit' }),
    ]);
    expect(await owner.call('getItem', { id })).toMatchObject({ unit: 'h', name: 'Audit' });
  });

  it('does not let a Member archive', async () => {
    const member = await addMember(server, owner.companyId, 'member');
    const { id } = await createItem();
    await expect(member.call('updateItem', { id, archived: true })).rejects.toMatchObject({
      status: 403,
    });
  });
});

it('rejects an eleventh image', async () => {
  const imageFileIds = Array.from({ length: 11 }, () => crypto.randomUUID());
  await expect(createItem({ imageFileIds })).rejects.toMatchObject({
    fields: { imageFileIds: 'too_many' },
  });
});

describe('listItems', async () => {
  const client = await createOwner(server);
  await createItem(
    { name: 'Zügelkarton', type: 'product', variants: [{ name: 'Gross', sku: 'ZK-60' }] },
    client,
  );
  await createItem({ name: 'Änderung' }, client);
  await createItem({ name: 'beratung 100%' }, client);
  const { id: archivedId } = await createItem({ name: 'Fax' }, client);
  await client.call('updateItem', { id: archivedId, archived: true });

  it.each([
    [{}, ['Änderung', 'beratung 100%', 'Zügelkarton']],
    [{ q: 'ZUEGEL' }, ['Zügelkarton']],
    [{ q: 'zk-60' }, ['Zügelkarton']],
    [{ q: '%' }, ['beratung 100%']],
    [{ type: 'product' }, ['Zügelkarton']],
    [{ archived: true }, ['Fax']],
  ])('filters by %o', async (filter, expectedNames) => {
    const { items } = await client.call('listItems', filter);
    expect(items.map(item => item.name)).toEqual(expectedNames);
  });

  it('continues from a cursor', async () => {
    const { nextCursor: cursor } = await client.call('listItems', { limit: 2 });
    expect(await client.call('listItems', { cursor })).toMatchObject({
      items: [{ name: 'Zügelkarton' }],
      nextCursor: null,
    });
  });
});
