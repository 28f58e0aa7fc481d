import { assertPeriodOpen, type JournalRow } from '@treuva/domain/books/journal';
import type { Posting, SourceType } from '@treuva/domain/books/postings';
import type { Company } from '@treuva/domain/contract/company';
import type { CalendarDate } from '@treuva/domain/dates';
import { CompiledQuery } from 'kysely';
import { lockCompany } from '../company/queries';
import type { CompanyContext, WriteContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { buildBulkInsert } from '../db/insertRows';
import { EMPTY_JOURNAL_HEAD, hashJournalRow } from './hashChain';
import type { JournalHead } from './tables';

/** A write that holds the company's lock. Only lockLedger() creates one. */
export interface LedgerContext extends WriteContext {
  company: Company;
}

export interface NewEntry {
  date: CalendarDate;
  sourceType: SourceType;
  sourceId: string;
  invoiceId?: string | null;
  correctsEntryId?: string;
  note?: string | null;
  postings: readonly (Posting & { reversesRowId?: string | null })[];
}

/** Call first in every use case that posts, before reading or locking anything else. */
export async function lockLedger(context: WriteContext): Promise<LedgerContext> {
  return { ...context, company: await lockCompany(context) };
}

const selectJournalHead = compileOnce((db, { companyId }: Placeholders<{ companyId: string }>) =>
  db
    .selectFrom('journalHeads')
    .select(['sequence', 'entryNo', 'hash'])
    .where('companyId', '=', companyId),
);

export async function getJournalHead({ db, companyId }: CompanyContext): Promise<JournalHead> {
  const [head] = await selectJournalHead(db, { companyId });
  return head ?? EMPTY_JOURNAL_HEAD;
}

function buildChainedRows(ledger: LedgerContext, head: JournalHead, entries: NewEntry[]) {
  const rows: JournalRow[] = [];
  for (const [entryIndex, entry] of entries.entries()) {
    const entryId = crypto.randomUUID();
    for (const posting of entry.postings) {
      const previous = rows.at(-1) ?? head;
      const row = {
        ...posting,
        id: crypto.randomUUID(),
        companyId: ledger.companyId,
        sequence: previous.sequence + 1,
        entryId,
        entryNo: head.entryNo + entryIndex + 1,
        date: entry.date,
        sourceType: entry.sourceType,
        sourceId: entry.sourceId,
        invoiceId: entry.invoiceId ?? null,
        reversesRowId: posting.reversesRowId ?? null,
        correctsEntryId: entry.correctsEntryId ?? null,
        note: entry.note ?? null,
        createdBy: ledger.user.id,
        createdAt: ledger.now,
      };
      rows.push({ ...row, hash: hashJournalRow(previous.hash, row) });
    }
  }
  return rows;
}

/** Inserts `rows`, moves the head to the last of them and adds them to the monthly balances. */
async function appendRows(ledger: LedgerContext, rows: JournalRow[]): Promise<void> {
  if (rows.length === 0) return;
  const insert = buildBulkInsert('journalRows', rows);
  const text = `
    with new_rows as (
      ${insert.text} returning *
    ), new_head as (
      insert into journal_heads (company_id, sequence, entry_no, hash)
      select company_id, sequence, entry_no, hash from new_rows order by sequence desc limit 1
      on conflict (company_id) do update
      set sequence = excluded.sequence, entry_no = excluded.entry_no, hash = excluded.hash
    )
    insert into account_months (company_id, account, month, is_opening, debit, credit)
    select company_id, side.account, to_char(date, 'YYYY-MM'), source_type = 'opening',
      sum(side.debit), sum(side.credit)
    from new_rows,
      lateral (values (debit_account, amount, 0), (credit_account, 0, amount))
        as side (account, debit, credit)
    group by 1, 2, 3, 4
    on conflict (company_id, month, account, is_opening) do update
    set debit = account_months.debit + excluded.debit,
      credit = account_months.credit + excluded.credit
  `;
  await ledger.db.executeQuery(CompiledQuery.raw(text, insert.parameters));
}

/** The only way into the journal. Entries without postings are checked but not stored. */
export async function postEntries(
  ledger: LedgerContext,
  entries: NewEntry[],
): Promise<JournalRow[]> {
  for (const entry of entries) assertPeriodOpen(ledger.company.lockDate, entry.date);

  const head = await getJournalHead(ledger);
  const nonEmptyEntries = entries.filter(entry => entry.postings.length > 0);
  const rows = buildChainedRows(ledger, head, nonEmptyEntries);
  await appendRows(ledger, rows);
  return rows;
}

export function postEntry(ledger: LedgerContext, entry: NewEntry): Promise<JournalRow[]> {
  return postEntries(ledger, [entry]);
}
