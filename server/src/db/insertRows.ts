import { sql, type Insertable } from 'kysely';
import type { Db } from './database';
import type { Database } from './schema';

function toColumnName(property: string): string {
  return property.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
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
  const columns = properties.map(property => ({ property, name: toColumnName(property) }));
  const records = rows.map(row =>
    Object.fromEntries(columns.map(({ property, name }) => [name, row[property]])),
  );
  const columnList = sql.join(columns.map(({ name }) => sql.id(name)));
  return sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `;
}

/** Inserts any number of rows in one statement. */
export async function insertRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Database[Table]>[],
): Promise<void> {
  if (rows.length > 0) await buildBulkInsert(table, rows).execute(db);
}
