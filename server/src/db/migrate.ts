import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';
import { createQueueLogger } from '../jobs/queueLogger';
import { connectDatabase, type Db } from './database';

async function migrateSchema(db: Db): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

/** Safe to call from several processes at once: an advisory lock serializes them. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const db = connectDatabase(databaseUrl, logger);
  try {
    await db.transaction().execute(async lockHolder => {
      await sql`select pg_advisory_xact_lock(hashtext('treuva_migrations'))`.execute(lockHolder);
      await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
      await migrateSchema(db);
    });
  } finally {
    await db.destroy();
  }
}
