import { describe, expect, it } from 'vitest';
import { createOwner } from '../../../dev/accounts';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const owner = await createOwner(server);

async function postContact(body, contentType = 'application/json') {
  const response = await fetch(`${server.url}/contacts`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': contentType },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

describe('request bodies', () => {
  it.each([
    ['truncated JSON', '{"name":', 400, 'malformed_request'],
    ['an array', '[]', 400, 'malformed_request'],
    ['a prototype key', '{"name":{"toString":1}}', 400, 'malformed_request'],
    ['deep nesting', `{"a":${'['.repeat(500)}${']'.repeat(500)}}`, 400, 'nesting_too_deep'],
    ['a long list', JSON.stringify({ a: Array(1001).fill(0) }), 400, 'list_too_long'],
    ['more than 2 MB', JSON.stringify({ name: 'x'.repeat(2_200_000) }), 413, 'body_too_large'],
  ])('rejects %s', async (_name, body, status, code) => {
    expect(await postContact(body)).toMatchObject({ status, code, message: expect.any(String) });
  });

  it('rejects a body that is not JSON', async () => {
    expect(await postContact('name=A', 'text/plain')).toMatchObject({ status: 415 });
  });

  it('names every invalid field', async () => {
    const body = JSON.stringify({ name: 'A\0', email: 'nobody', address: { country: 'Schweiz' } });
    expect((await postContact(body)).fields).toEqual({
      name: 'invalid_characters',
      email: 'invalid_email',
      'address.country': 'invalid_country',
    });
  });
});

it('returns 404 for a malformed id in the path', async () => {
  await expect(owner.call('getContact', { id: '42' })).rejects.toMatchObject({ status: 404 });
});

describe('Idempotency-Key', () => {
  it('gives concurrent repeats the first response', async () => {
    const createContact = () =>
      owner.call('createContact', { name: 'A' }, { idempotencyKey: 'k1' });
    const [first, second] = await Promise.all([createContact(), createContact()]);
    expect(second).toEqual(first);
  });

  it('rejects the same key with another body', async () => {
    await owner.call('createContact', { name: 'A' }, { idempotencyKey: 'k2' });
    const reuse = owner.call('createContact', { name: 'B' }, { idempotencyKey: 'k2' });
    await expect(reuse).rejects.toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('leaves the key unused after a failed request', async () => {
    await expect(owner.call('createContact', {}, { idempotencyKey: 'k3' })).rejects.toThrow();
    const contact = await owner.call('createContact', { name: 'C' }, { idempotencyKey: 'k3' });
    expect(contact.name).toBe('C');
  });
});
