import { sql, type Insertable } from 'kysely';
import type { Db } from './database';
import type { Database } from './schema';

function toColumnName(property: string): string {
  return property.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Inserts any number of rows with one JSON parameter, which avoids PostgreSQL's limit of 65,535
 * parameters. Every row must have the properties of the first.
 */
export async function insertRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Database[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const properties = Object.keys(firstRow) as (keyof typeof firstRow & string)[];
  const columns = properties.map(property => ({ property, name: toColumnName(property) }));
  const records = rows.map(row =>
    Object.fromEntries(columns.map(({ property, name }) => [name, row[property]])),
  );
  const columnList = sql.join(columns.map(({ name }) => sql.id(name)));
  await sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(db);
}
