import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@treuva/domain/contract/pagination';
import { createValidationError } from '@treuva/domain/errors/apiError';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from 'yup';

export interface SortKey<Row> {
  /** The column, qualified with its table if the query joins. It must not be nullable. */
  column: string;
  /** The selected property that holds the column's value. */
  property: keyof Row;
  /** Validates the value when it comes back in a cursor. */
  schema: Schema<unknown>;
}

export interface SortOrder<Row> {
  direction: 'asc' | 'desc';
  /** Together the keys must be unique, and an index should cover them. */
  keys: readonly SortKey<Row>[];
}

export function encodeCursor(values: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor(cursor: string, schemas: readonly Schema<unknown>[]): unknown[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return schemas.map((schema, index) =>
      schema.validateSync(values[index] ?? null, { strict: true }),
    );
  } catch {
    throw createValidationError({ cursor: 'invalid' });
  }
}

/** Returns the index at which slicePage() starts the page for `cursor`. */
export function decodeStartIndex(cursor?: string): number {
  return cursor ? Number(decodeCursor(cursor, [sequenceSchema])[0]) : 0;
}

/** Pages a list that is computed as a whole. The cursor holds the index of the next item. */
export function slicePage<Item>(
  items: Item[],
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageInput,
): Page<Item> {
  const start = decodeStartIndex(cursor);
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? encodeCursor([end]) : null,
  };
}

/** Keyset pagination: a page costs the same however deep in the list it is. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { direction, keys }: SortOrder<NoInfer<Row>>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageInput,
): Promise<Page<Row>> {
  const columns = keys.map(key => sql.ref(key.column));
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);
  if (cursor) {
    const values = decodeCursor(
      cursor,
      keys.map(key => key.schema),
    );
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(sql`(${sql.join(columns)})`, operator, sql`(${sql.join(values)})`);
  }

  const rows = (await pageQuery.execute()) as Row[];
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(keys.map(key => lastItem?.[key.property])) : null,
  };
}
