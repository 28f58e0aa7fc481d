import type { PostingKind } from '@treuva/domain/books/postings';
import type { JournalEntry, JournalListRow } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page, PageInput } from '@treuva/domain/contract/pagination';
import { ApiError, createNotFoundError } from '@treuva/domain/errors/apiError';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { assertRecordExists } from '../db/queries';
import { listVouchers } from '../documents/vouchers';
import { HASHED_FIELDS } from './hashChain';
import { getJournalHead } from './ledger';

type JournalFilter = Omit<Input<'listJournal'>, keyof PageInput>;

/** Small enough that processing one batch takes little memory and holds up no other request. */
export const JOURNAL_BATCH_SIZE = 200;

export const JOURNAL_SORT_KEYS = [
  { column: 'date', property: 'date', schema: dateSchema },
  { column: 'sequence', property: 'sequence', schema: sequenceSchema },
] as const;

// Subqueries instead of joins: PostgreSQL evaluates them only for the rows of the page.
const DETAIL_COLUMNS = [
  sql<string | null>`(
    select number from invoices where id = journal.invoice_id and company_id = journal.company_id
  )`.as('invoiceNumber'),
  sql<string | null>`(
    select customer_name from invoices
    where id = journal.invoice_id and company_id = journal.company_id
  )`.as('contactName'),
  sql<boolean>`(
    select id from journal_rows where reverses_row_id = journal.id
  ) is not null`.as('isReversed'),
  sql<PostingKind>`case when kind = 'vat' and source_id <> invoice_id then (
    select min(kind) from journal_rows where entry_id = journal.entry_id and kind <> 'vat'
  ) else kind end`.as('netKind'),
] as const;

/** The columns of a JournalListRow. The table's alias must be `journal`. */
export const JOURNAL_LIST_COLUMNS = [...HASHED_FIELDS, 'hash', ...DETAIL_COLUMNS] as const;

function selectJournalRows({ db, companyId }: CompanyContext, filter: JournalFilter) {
  const { from, to, ...columnValues } = filter;
  const table = db.dynamic.table(filter.account ? 'accountRows' : 'journalRows').as('journal');
  let query = db
    .selectFrom(table)
    .select(JOURNAL_LIST_COLUMNS)
    .where(eb => eb.and({ ...columnValues, companyId }));
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return query;
}

async function assertRowsExist(context: CompanyContext, filter: JournalFilter): Promise<void> {
  await selectJournalRows(context, filter).limit(1).executeTakeFirstOrThrow(createNotFoundError);
}

async function assertFilterRecordsExist(
  context: CompanyContext,
  { invoiceId, sourceId, entryId, correctsEntryId }: JournalFilter,
): Promise<void> {
  if (invoiceId) await assertRecordExists(context, 'invoices', invoiceId);
  if (sourceId) await assertRowsExist(context, { sourceId });
  if (entryId) await assertRowsExist(context, { entryId });
  if (correctsEntryId) await assertRowsExist(context, { entryId: correctsEntryId });
}

export async function listJournal(
  context: CompanyContext,
  { limit, cursor, ...filter }: Input<'listJournal'>,
): Promise<Page<JournalListRow>> {
  await assertFilterRecordsExist(context, filter);
  const query = selectJournalRows(context, filter);
  return fetchPage(query, { direction: 'desc', keys: JOURNAL_SORT_KEYS }, { limit, cursor });
}

/**
 * Yields the matching rows, oldest first. Rows never change, so stopping at the current head gives a
 * consistent result without holding a connection while a slow client downloads.
 */
export async function* readJournalBatches(
  context: CompanyContext,
  filter: JournalFilter,
): AsyncGenerator<JournalListRow[]> {
  const head = await getJournalHead(context);
  const query = selectJournalRows(context, filter);
  const order = { direction: 'asc', keys: JOURNAL_SORT_KEYS } as const;
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, order, { limit: JOURNAL_BATCH_SIZE, cursor });
    yield page.items.filter(row => row.sequence <= head.sequence);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function getJournalEntry(
  context: CompanyContext,
  { id }: { id: string },
): Promise<JournalEntry> {
  const [firstRow, ...otherRows] = await selectJournalRows(context, { entryId: id })
    .orderBy('sequence')
    .execute();
  if (!firstRow) throw createNotFoundError();
  const author = await context.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', firstRow.createdBy)
    .executeTakeFirstOrThrow();
  return {
    id,
    rows: [firstRow, ...otherRows],
    createdByName: author.displayName,
    vouchers: await listVouchers(context, [id]),
  };
}

/** Throws `export_too_large` if more than `maxRows` rows match. */
export async function assertRowLimit(
  context: CompanyContext,
  filter: JournalFilter,
  maxRows: number,
): Promise<void> {
  const query = selectJournalRows(context, filter).clearSelect().select('sequence');
  const excessRow = await query.offset(maxRows).limit(1).executeTakeFirst();
  if (excessRow) throw new ApiError('export_too_large', { maxRows });
}
