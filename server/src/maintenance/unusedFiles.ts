import { addSeconds } from '@treuva/domain/dates';
import { sql } from 'kysely';
import { runInTransaction, type BaseContext } from '../context';
import type { Db } from '../db/database';
import { deleteFileIfUnused } from '../files/deleteFiles';
import type { FileReference } from '../files/storedFiles';
import type { Job } from '../jobs/job';

/** How long a client has to attach an upload to a record. */
const UPLOAD_GRACE_SECONDS = 7 * 24 * 3600;

/** Read from the catalog, so a new kind of record needs no change here. */
async function listFileIdColumns(db: Db) {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select relname as table_name, referencing.attname as column_name
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute referenced on referenced.attrelid = confrelid and referenced.attname = 'id'
    join pg_attribute referencing on referencing.attrelid = conrelid
      and referencing.attnum = conkey[array_position(confkey, referenced.attnum)]
    where confrelid = 'files'::regclass
  `.execute(db);
  return rows;
}

async function listUnusedFiles({ db, now }: BaseContext): Promise<FileReference[]> {
  const isUnreferenced = (await listFileIdColumns(db)).map(
    ({ tableName, columnName }) => sql<boolean>`not exists (
      select from ${sql.table(tableName)} where ${sql.id(tableName, columnName)} = files.id
    )`,
  );
  return db
    .selectFrom('files')
    .select(['id', 'companyId'])
    .where('createdAt', '<', addSeconds(now, -UPLOAD_GRACE_SECONDS))
    .where(eb => eb.and(isUnreferenced))
    .execute();
}

/** Covers uploads that were never attached, and replaced logos and attachments. */
export const deleteUnusedFilesJob: Job = {
  name: 'delete_unused_files',
  lane: 'default',
  maxAttempts: 3,
  schedule: '20 2 * * *',
  async run(context) {
    for (const { id, companyId } of await listUnusedFiles(context)) {
      await runInTransaction({ ...context, companyId }, transaction =>
        deleteFileIfUnused(transaction, id),
      );
    }
  },
};
