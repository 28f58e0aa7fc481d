import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  listDatabases,
} from '../../dev/databases';
import { migrateDatabase } from '../src/db/migrate';
import { createLogger } from '../src/logger';

/** Migrates one template database, which each test server clones. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = generateDatabaseName('treuva_test');
  await migrateDatabase(await createDatabase(templateName), createLogger('error'));
  provide('templateName', templateName);

  return async function dropTestDatabases() {
    const names = (await listDatabases()).filter(name => name.startsWith(templateName));
    for (const name of names) await dropDatabase(name);
  };
}
