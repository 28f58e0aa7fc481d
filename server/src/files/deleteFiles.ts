import { sql } from 'kysely';
import pg from 'pg';
import type { CompanyContext, Transactional } from '../context';
import { enqueueJob, type Job } from '../jobs/job';
import { getFileKey, getPreviewsKey, type FileReference } from './storedFiles';

const FOREIGN_KEY_VIOLATION = '23503';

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
    if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;
    await sql`rollback to savepoint delete_file`.execute(db);
    return;
  }
  await enqueueJob(db, removeFileBytesJob, { companyId, id });
}
