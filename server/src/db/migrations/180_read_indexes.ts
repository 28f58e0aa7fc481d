import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Covers a customer's summary and the aged receivables, which then read no invoice row.
    drop index invoices_contact_id_sort_date_sort_sequence_idx;
    create index invoices_by_contact on invoices (company_id, contact_id, sort_date, sort_sequence)
      include (status, due_date, open_amount, paid_amount);

    -- Issued PDFs share most of their words, so adding them in batches costs a fraction. Every
    -- probe reads the pending list, which therefore has the smallest size allowed.
    alter index search_entries_words set (fastupdate = on, gin_pending_list_limit = 64);
  `.execute(db);
}
