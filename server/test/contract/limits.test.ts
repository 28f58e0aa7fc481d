import { describe, expect, it } from 'vitest';
import { createOwner, createUserClient, generateEmail } from '../../../dev/accounts';
import { CONSULTING_LINE, createDraft } from '../../../dev/sampleRecords';
import { startTestServer } from '../testServer';
import { findFieldTest, listInputFields } from './inputFields';
import { ENDPOINT_NAMES, sendRequest } from './requests';

const server = await startTestServer({
  rateLimits: {
    requestsPerUser: { count: 20, windowSeconds: 3600 },
    uploadsPerUser: { count: 2, windowSeconds: 3600 },
    publicRequestsPerIp: { count: 2, windowSeconds: 3600 },
  },
});

describe('sizes', () => {
  it('every text and list of every input has a maximum or a fixed format', () => {
    const isBounded = field =>
      !['string', 'array'].includes(field.type) ||
      field.oneOf.length > 0 ||
      ['max', 'matches', 'date', 'decimal'].some(testName => findFieldTest(field, testName));
    const unboundedFields = ENDPOINT_NAMES.flatMap(name =>
      listInputFields(name)
        .filter(field => !isBounded(field))
        .map(({ path }) => [name, ...path]),
    );
    expect(unboundedFields).toEqual([]);
  });

  it.each([
    ['lines', 500, length => Array(length).fill(CONSULTING_LINE), 'too_many'],
    ['message', 2000, length => 'x'.repeat(length), 'too_long'],
  ])(
    "an invoice's %s can have a length of %i and no more",
    async (field, max, buildValue, code) => {
      const owner = await createOwner(server);
      expect((await createDraft(owner, { [field]: buildValue(max) }))[field]).toHaveLength(max);
      await expect(createDraft(owner, { [field]: buildValue(max + 1) })).rejects.toMatchObject({
        status: 400,
        fields: { [field]: code },
      });
    },
  );

  it.each([
    ['uploadFile', 25],
    ['uploadNoteFile', 25],
    ['importBankStatement', 10],
    ['previewContactImport', 5],
    ['importContacts', 5],
  ])('%s rejects more than %i MB', async (name, maxMegabytes) => {
    const file = { fileName: 'large', bytes: Buffer.alloc(maxMegabytes * 2 ** 20 + 1) };
    expect(await sendRequest(await createOwner(server), name, {}, file)).toMatchObject({
      status: 413,
      params: { maxMegabytes },
    });
  });

  it('accepts a file of exactly 25 MB', async () => {
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n')], 25 * 2 ** 20);
    const owner = await createOwner(server);
    const { sizeBytes } = await owner.upload('uploadFile', { fileName: 'large.pdf', bytes });
    expect(sizeBytes).toBe(bytes.length);
  });
});

describe('rates', () => {
  async function repeatRequest(count, client, name, input = {}) {
    const statuses = [];
    while (statuses.length < count) statuses.push((await sendRequest(client, name, input)).status);
    return statuses;
  }

  it('tells a user past the request limit when to retry', async () => {
    const client = await createUserClient(server);
    expect(await repeatRequest(20, client, 'getProfile')).toEqual(Array(20).fill(200));
    const headers = { Authorization: `Bearer ${client.token}` };
    const response = await fetch(`${server.url}/me`, { headers });
    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it("does not count one user's requests against another", async () => {
    await repeatRequest(21, await createUserClient(server), 'getProfile');
    expect(await repeatRequest(1, await createUserClient(server), 'getProfile')).toEqual([200]);
  });

  it('limits uploads per user', async () => {
    expect(await repeatRequest(3, await createOwner(server), 'uploadFile')).toEqual([
      200, 200, 429,
    ]);
  });

  it('limits sign-in calls per IP address', async () => {
    const client = await createUserClient(server);
    const input = { email: generateEmail() };
    expect(await repeatRequest(3, client, 'requestCode', input)).toEqual([204, 204, 429]);
  });
});
