import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../context';

/** Reads `query` through a cursor. It needs a transaction, and only one can be open at a time. */
export async function* readBatches<Row>(
  { db }: CompanyContext,
  query: Expression<Row>,
  batchSize = 200,
): AsyncGenerator<Row[]> {
  await sql`declare export_rows no scroll cursor for ${query}`.execute(db);
  const fetchBatch = sql<Row>`fetch ${sql.lit(batchSize)} from export_rows`;
  let rows: Row[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === batchSize);
  await sql`close export_rows`.execute(db);
}
