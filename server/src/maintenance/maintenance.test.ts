import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { addDays } from '@treuva/domain/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner, generateEmail } from '../../../dev/accounts';
import { uploadDocument } from '../../../dev/sampleDocuments';
import { createSampleImage } from '../../../dev/sampleImage';
import { createSentInvoice } from '../../../dev/sampleRecords';
import { listStoredKeys } from '../../test/storedFileKeys';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { createSession } from '../auth/sessions';
import { createBaseContext } from '../context';
import { getFileKey } from '../files/storedFiles';
import { createLogger } from '../logger';
import { deleteExpiredRowsJob } from './expiredRows';
import { removeOrphanedBytesJob } from './orphanedBytes';
import { deleteUnusedFilesJob } from './unusedFiles';

const logEntries = [];
const logger = createLogger('warn', { write: line => logEntries.push(JSON.parse(line)) });
const server = await startTestServer({ logger });
const image = await createSampleImage();

let owner;
beforeEach(async () => {
  server.clock.setDate(TEST_DATE);
  owner = await createOwner(server);
});

function runAfterDays(job, dayCount) {
  server.clock.setDate(addDays(TEST_DATE, dayCount));
  return job.run(createBaseContext(server.services));
}

function listRows(table) {
  return server.db.selectFrom(table).selectAll().execute();
}

describe('expired rows', () => {
  test.each([
    ['signInCodes', () => owner.call('requestCode', { email: generateEmail() })],
    ['registerCache', () => owner.call('searchRegister', { q: 'Muster' })],
  ])('a row of %s is kept until it expires', async (table, createRow) => {
    await createRow();
    await runAfterDays(deleteExpiredRowsJob, 0);
    expect(await listRows(table)).toHaveLength(1);
    await runAfterDays(deleteExpiredRowsJob, 30);
    expect(await listRows(table)).toHaveLength(0);
  });

  test('a session is kept until it has been idle for 60 days', async () => {
    const { length: otherSessionCount } = await listRows('sessions');
    await createSession(createBaseContext(server.services), owner.user.id);
    await runAfterDays(deleteExpiredRowsJob, 59);
    expect(await listRows('sessions')).toHaveLength(otherSessionCount + 1);
    await runAfterDays(deleteExpiredRowsJob, 61);
    expect(await listRows('sessions')).toHaveLength(otherSessionCount);
  });

  test('an idempotency key is kept for 90 days', async () => {
    const createContact = () =>
      owner.call('createContact', { name: 'Keller Bau GmbH' }, { idempotencyKey: 'offline' });
    const { id } = await createContact();
    await runAfterDays(deleteExpiredRowsJob, 89);
    expect((await createContact()).id).toBe(id);
    await runAfterDays(deleteExpiredRowsJob, 91);
    expect((await createContact()).id).not.toBe(id);
  });
});

describe('unused files', () => {
  const getFileInfo = ({ fileId }) => owner.call('getFileInfo', { id: fileId });

  async function uploadLogo() {
    const logo = await owner.upload('uploadFile', image);
    await owner.call('updateCompany', { logoFileId: logo.fileId });
    return logo;
  }

  test('an unclaimed upload is kept for seven days', async () => {
    const file = await owner.upload('uploadFile', image);
    await runAfterDays(deleteUnusedFilesJob, 6);
    expect(await getFileInfo(file)).toEqual(file);
    await runAfterDays(deleteUnusedFilesJob, 8);
    await expect(getFileInfo(file)).rejects.toMatchObject({ status: 404 });
  });

  test("a document's file is kept", async () => {
    const { fileId } = await uploadDocument(owner, image);
    await runAfterDays(deleteUnusedFilesJob, 8);
    expect(await getFileInfo({ fileId })).toMatchObject({ fileId });
  });

  test('a replaced logo is kept if an issued invoice shows it', async () => {
    const logo = await uploadLogo();
    await createSentInvoice(owner);
    await uploadLogo();
    await runAfterDays(deleteUnusedFilesJob, 8);
    expect(await getFileInfo(logo)).toEqual(logo);
  });

  test('a replaced logo that no invoice shows is deleted', async () => {
    const logo = await uploadLogo();
    await uploadLogo();
    await runAfterDays(deleteUnusedFilesJob, 8);
    await expect(getFileInfo(logo)).rejects.toMatchObject({ status: 404 });
  });
});

describe('bytes without a row', () => {
  async function writeOrphan(suffix = '') {
    const key = getFileKey({ companyId: owner.companyId, id: crypto.randomUUID() }) + suffix;
    await server.services.fileStore.write(key, image.bytes);
    const now = server.clock.now();
    await utimes(path.join(server.filesDirectory, key), now, now);
    return key;
  }

  test('a partial write is removed after a day', async () => {
    const key = await writeOrphan('.tmp');
    await runAfterDays(removeOrphanedBytesJob, 0);
    expect(await listStoredKeys(server, owner.companyId)).toEqual([key]);
    await runAfterDays(removeOrphanedBytesJob, 2);
    expect(await listStoredKeys(server, owner.companyId)).toEqual([]);
  });

  test('a complete file is reported and never removed', async () => {
    await owner.upload('uploadFile', image);
    const key = await writeOrphan();
    await runAfterDays(removeOrphanedBytesJob, 4000);
    expect(await listStoredKeys(server, owner.companyId)).toHaveLength(2);
    expect(logEntries).toContainEqual(expect.objectContaining({ fileCount: 1, keys: [key] }));
  });
});
