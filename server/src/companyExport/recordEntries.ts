import { Readable } from 'node:stream';
import { LANGUAGES } from '@treuva/domain/languages';
import { sql, type Expression } from 'kysely';
import { getChart } from '../books/chart';
import type { CompanyContext, MemberContext } from '../context';
import type { Database } from '../db/schema';
import { streamJournalCsv } from '../reports/exportJournal';
import { streamCsv } from '../reports/writeCsv';
import type { ZipEntry } from './generateZip';
import { readBatches } from './readBatches';

type Row = Record<string, unknown>;

/** The tables that are exported whole, and the columns that order their rows. */
const SORT_COLUMNS_BY_TABLE = {
  memberships: ['invitedAt'],
  activities: ['sequence'],
  contacts: ['sortName'],
  items: ['sortName'],
  itemVariants: ['itemId', 'position'],
  itemFiles: ['itemId', 'usage', 'position'],
  invoices: ['sortDate', 'sortSequence'],
  invoiceLines: ['invoiceId', 'position'],
  payments: ['sequence'],
  creditMovements: ['sequence'],
  reminders: ['sentAt'],
  deliveries: ['sequence'],
  expenses: ['sequence'],
  bankEntries: ['sequence'],
  bankLines: ['sequence'],
  bankBalances: ['account'],
  vatFilings: ['sequence'],
  zeroRateReasons: ['saleId'],
  folders: ['name'],
  documents: ['sequence'],
  vouchers: ['date'],
  files: ['createdAt'],
  notes: ['sequence'],
} satisfies { [Table in keyof Database]?: (keyof Database[Table])[] };

/** Derived values that serve only sorting and searching. */
const OMITTED_COLUMNS = new Set([
  'alternativeText',
  'searchText',
  'sortDate',
  'sortName',
  'sortSequence',
  'supplierKey',
]);

/** The outer join yields one row of nulls, so a query without rows still has its columns. */
async function listColumns({ db }: CompanyContext, query: Expression<Row>): Promise<string[]> {
  const { rows } = await sql<Row>`
    select result.* from (select) as anchor left join ${query} as result on false
  `.execute(db);
  return rows.flatMap(row => Object.keys(row)).filter(column => !OMITTED_COLUMNS.has(column));
}

async function createCsvEntry(
  context: CompanyContext,
  name: string,
  query: Expression<Row>,
): Promise<ZipEntry> {
  const columns = await listColumns(context, query);
  return { path: `records/${name}.csv`, content: streamCsv(columns, readBatches(context, query)) };
}

async function createAccountsEntry(context: CompanyContext): Promise<ZipEntry> {
  const accounts = (await getChart(context)).map(({ number, names }) => ({ number, ...names }));
  const content = streamCsv<Row>(['number', ...LANGUAGES], Readable.from([accounts]));
  return { path: 'records/accounts.csv', content };
}

/** Includes removed members, since records still name them. */
function selectUsers({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select(['users.id', 'users.email', 'users.displayName'])
    .where('memberships.companyId', '=', companyId)
    .orderBy('users.email');
}

export async function* generateRecordEntries(context: MemberContext): AsyncGenerator<ZipEntry> {
  const { db, companyId, user } = context;
  const companyQuery = db.selectFrom('companies').selectAll().where('id', '=', companyId);
  yield await createCsvEntry(context, 'company', companyQuery);
  yield await createCsvEntry(context, 'users', selectUsers(context));
  yield await createAccountsEntry(context);
  for (const [table, sortColumns] of Object.entries(SORT_COLUMNS_BY_TABLE)) {
    const query = sql<Row>`(
      select * from ${sql.table(table)} where company_id = ${companyId}
      order by ${sql.join(sortColumns.map(column => sql.ref(column)))}
    )`;
    yield await createCsvEntry(context, table, query);
  }
  yield { path: 'journal.csv', content: streamJournalCsv(context, {}, user.language) };
}
