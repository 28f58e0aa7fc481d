import { addSeconds } from '@treuva/domain/dates';
import type { CompanyContext } from '../context';
import { isPartialWrite } from '../files/fileStore';
import { getFileKey, getOriginalsKey } from '../files/storedFiles';
import type { Job } from '../jobs/job';

/** Bytes are written before their row commits, so recent ones may be about to get one. */
const MIN_AGE_SECONDS = 24 * 3600;

const MAX_LOGGED_KEYS = 20;

async function listOrphanedKeys({ db, services, companyId, now }: CompanyContext) {
  const storedKeys = await services.fileStore.list(getOriginalsKey(companyId));
  const files = await db
    .selectFrom('files')
    .select(['id', 'companyId'])
    .where('companyId', '=', companyId)
    .execute();
  const knownKeys = new Set(files.map(getFileKey));

  const orphanedKeys: string[] = [];
  for (const key of storedKeys.filter(storedKey => !knownKeys.has(storedKey))) {
    const modifiedAt = await services.fileStore.findModificationTime(key);
    if (modifiedAt && modifiedAt < addSeconds(now, -MIN_AGE_SECONDS)) orphanedKeys.push(key);
  }
  return orphanedKeys;
}

/**
 * Removes partial writes. A complete file without a row is only reported: it can come from a crash
 * before the commit, but also from a database that is older than the file store.
 */
async function removeOrphanedBytes(context: CompanyContext): Promise<void> {
  const { fileStore, logger } = context.services;
  const orphanedKeys = await listOrphanedKeys(context);
  for (const key of orphanedKeys.filter(isPartialWrite)) await fileStore.remove(key);

  const keptKeys = orphanedKeys.filter(key => !isPartialWrite(key));
  if (keptKeys.length === 0) return;
  logger.warn(
    { fileCount: keptKeys.length, keys: keptKeys.slice(0, MAX_LOGGED_KEYS) },
    'files without a database row',
  );
}

export const removeOrphanedBytesJob: Job = {
  name: 'remove_orphaned_bytes',
  lane: 'default',
  maxAttempts: 3,
  schedule: '40 2 * * 0',
  async run(context) {
    const companies = await context.db.selectFrom('companies').select('id').execute();
    for (const { id } of companies) await removeOrphanedBytes({ ...context, companyId: id });
  },
};
