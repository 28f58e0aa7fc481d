import { CompiledQuery, type Insertable } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import type { Database } from './schema';

const sqlNamesByProperty = new Map<string, string>();

function toSqlName(property: string): string {
  let sqlName = sqlNamesByProperty.get(property);
  if (!sqlName) {
    sqlName = property.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
    sqlNamesByProperty.set(property, sqlName);
  }
  return sqlName;
}

/**
 * Builds an INSERT with one JSON parameter, which avoids PostgreSQL's limit of 65,535 parameters.
 * `rows` must not be empty, and every row must have the properties of the first.
 */
export function buildBulkInsert<Table extends keyof Database>(
  table: Table,
  rows: readonly Insertable<Database[Table]>[],
) {
  const properties = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number] & string)[];
  const records = rows.map(row =>
    Object.fromEntries(properties.map(property => [toSqlName(property), row[property]])),
  );
  const tableName = pg.escapeIdentifier(toSqlName(table));
  const columns = properties.map(toSqlName).map(pg.escapeIdentifier).join(', ');
  return {
    text: `insert into ${tableName} (${columns})
      select ${columns} from jsonb_populate_recordset(null::${tableName}, $1)`,
    parameters: [JSON.stringify(records)],
  };
}

/** Inserts any number of rows in one statement. */
export async function insertRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Database[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { text, parameters } = buildBulkInsert(table, rows);
  await db.executeQuery(CompiledQuery.raw(text, parameters));
}
