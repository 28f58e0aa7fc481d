import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table journal_rows (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint not null,
      entry_id uuid not null,
      entry_no bigint not null,
      date date not null,
      source_type text not null,
      source_id uuid not null,
      invoice_id uuid,
      kind text not null,
      debit_account text not null,
      credit_account text not null,
      amount chf not null check (amount > 0),
      vat_rate text,
      vat_amount chf not null,
      reverses_row_id uuid,
      corrects_entry_id uuid,
      note text,
      created_by uuid not null references users,
      created_at timestamptz not null,
      hash text not null,
      primary key (id, company_id),
      unique (company_id, sequence),
      check (debit_account <> credit_account),
      foreign key (invoice_id, company_id) references invoices,
      foreign key (reverses_row_id, company_id) references journal_rows
    );
    create unique index on journal_rows (reverses_row_id) where reverses_row_id is not null;
    create index on journal_rows (company_id, date, sequence);
    create index on journal_rows (invoice_id) where invoice_id is not null;
    create index on journal_rows (source_id);
    create index on journal_rows (entry_id);
    create index on journal_rows (corrects_entry_id) where corrects_entry_id is not null;
    create index on journal_rows (debit_account, company_id, date, sequence);
    create index on journal_rows (credit_account, company_id, date, sequence);
    create index on journal_rows (source_type, company_id, date, sequence)
      where source_type <> 'invoice';
    create trigger append_only before update or delete or truncate on journal_rows
      for each statement execute function reject_change();

    -- Without a WHERE in either branch, PostgreSQL merges the two account indexes in date order.
    create view account_rows as
      select *, debit_account as account, amount::numeric as debit, 0.00 as credit
      from journal_rows
      union all
      select *, credit_account, 0.00, amount::numeric
      from journal_rows;

    create table journal_heads (
      company_id uuid primary key references companies,
      sequence bigint not null,
      entry_no bigint not null,
      hash text not null
    );

    create table account_months (
      company_id uuid not null references companies,
      month text collate "C" not null,
      account text collate "C" not null,
      is_opening boolean not null,
      debit chf not null,
      credit chf not null,
      primary key (company_id, month, account, is_opening)
    );
  `.execute(db);
}
