import { sql } from 'kysely';
import { isDatabaseError } from '../db/errors';
import type { CompanyContext, Transactional } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import { getFileKey, getPreviewsKey, type FileReference } from './storedFiles';

export const removeFileBytesJob: Job<FileReference> = {
  name: 'remove_file_bytes',
  lane: 'default',
  maxAttempts: 25,
  async run({ services: { fileStore } }, file) {
    await fileStore.remove(getFileKey(file));
    await fileStore.remove(getPreviewsKey(file));
  },
};

/**
 * Keeps the file if a record still uses it. The foreign keys decide that, so a new kind of
 * record needs no change here. The bytes are removed after the transaction commits.
 */
export async function deleteFileIfUnused(
  { db, companyId }: Transactional<CompanyContext>,
  id: string,
): Promise<void> {
  await sql`savepoint delete_file`.execute(db);
  try {
    await db.deleteFrom('files').where('companyId', '=', companyId).where('id', '=', id).execute();
  } catch (error) {
    if (!isDatabaseError(error, 'foreignKeyViolation')) throw error;
    await sql`rollback to savepoint delete_file`.execute(db);
    return;
  }
  await enqueueJob(db, removeFileBytesJob, { companyId, id });
}
