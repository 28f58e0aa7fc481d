import type { JournalListRow } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Page, PageInput } from '@treuva/domain/contract/pagination';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { dateSchema, sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { HASHED_FIELDS } from './hashChain';

export type JournalFilter = Omit<Input<'listJournal'>, keyof PageInput>;

const SORT_KEYS = [
  { column: 'date', property: 'date', schema: dateSchema },
  { column: 'sequence', property: 'sequence', schema: sequenceSchema },
] as const;

// Subqueries instead of joins: PostgreSQL evaluates them only for the rows of the page.
const DETAIL_COLUMNS = [
  sql<string | null>`(
    select number from invoices where id = journal.invoice_id and company_id = journal.company_id
  )`.as('invoiceNumber'),
  sql<string | null>`(
    select contacts.name from invoices
    join contacts on contacts.id = invoices.contact_id and contacts.company_id = invoices.company_id
    where invoices.id = journal.invoice_id and invoices.company_id = journal.company_id
  )`.as('contactName'),
  sql<boolean>`(
    select id from journal_rows where reverses_row_id = journal.id
  ) is not null`.as('isReversed'),
] as const;

function selectJournalRows({ db, companyId }: CompanyContext, filter: JournalFilter) {
  const { from, to, ...columnValues } = filter;
  const table = db.dynamic.table(filter.account ? 'accountRows' : 'journalRows').as('journal');
  let query = db
    .selectFrom(table)
    .select([...HASHED_FIELDS, 'hash', ...DETAIL_COLUMNS])
    .where(eb => eb.and({ ...columnValues, companyId }));
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return query;
}

async function assertInvoiceExists({ db, companyId }: CompanyContext, id: string): Promise<void> {
  await db
    .selectFrom('invoices')
    .select('id')
    .where(eb => eb.and({ companyId, id }))
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listJournal(
  context: CompanyContext,
  { limit, cursor, ...filter }: Input<'listJournal'>,
): Promise<Page<JournalListRow>> {
  if (filter.invoiceId) await assertInvoiceExists(context, filter.invoiceId);
  const query = selectJournalRows(context, filter);
  return fetchPage(query, { direction: 'desc', keys: SORT_KEYS }, { limit, cursor });
}
