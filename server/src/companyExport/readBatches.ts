import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../context';

const BATCH_SIZE = 200;

/** Reads `query` through a cursor. It needs a transaction, and only one can be open at a time. */
export async function* readBatches<Row>(
  { db }: CompanyContext,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare export_rows no scroll cursor for ${query}`.execute(db);
  const fetchBatch = sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from export_rows`;
  let rows: Row[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === BATCH_SIZE);
  await sql`close export_rows`.execute(db);
}
