import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const defaultUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${defaultUser}@127.0.0.1:5432/treuva_dev`;

export class DatabaseUnavailableError extends Error {}

/** Returns the address of database `name` on the development PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery<Row extends object>(text: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnavailableError(
      `Cannot connect to PostgreSQL (${error.message}). Start it or set DATABASE_URL.`,
    );
  });
  const result = await client.query<Row>(text, values).finally(() => client.end());
  return result.rows;
}

export async function listDatabases(): Promise<string[]> {
  const rows = await runAdminQuery<{ datname: string }>('select datname from pg_database');
  return rows.map(row => row.datname);
}

export function generateDatabaseName(prefix: string): string {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)}
     template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
