import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table bank_entries (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint generated always as identity,
      account text not null,
      message_types text[] not null,
      bank_reference text,
      booking_date date not null,
      amount numeric(28, 2) not null check (amount > 0),
      currency text not null,
      direction text not null check (direction in ('credit', 'debit')),
      is_reversal boolean not null,
      details jsonb not null,
      primary key (id, company_id)
    );
    create index on bank_entries (company_id, booking_date);

    create table bank_lines (
      id uuid not null,
      company_id uuid not null,
      sequence bigint generated always as identity,
      bank_entry_id uuid not null,
      position integer not null,
      account text not null,
      booking_date date not null,
      posting_date date not null check (posting_date >= booking_date),
      amount numeric(28, 2) not null check (amount > 0),
      currency text not null check (currency = 'CHF' or status <> 'booked'),
      direction text not null check (direction in ('credit', 'debit')),
      is_reversal boolean not null,
      reference text,
      counterparty text,
      text text,
      status text not null check (status in ('review', 'booked', 'set_aside')),
      review_reason text check (review_reason is not null or status = 'booked'),
      resolution text check ((resolution is not null) = (status = 'booked')),
      source_id uuid check ((source_id is not null) = (status = 'booked')),
      invoice_id uuid,
      has_deferred_details boolean not null,
      primary key (id, company_id),
      unique (bank_entry_id, position),
      foreign key (bank_entry_id, company_id) references bank_entries,
      foreign key (invoice_id, company_id) references invoices
    );
    create index on bank_lines (company_id, booking_date, sequence);
    create index on bank_lines (company_id, status, booking_date, sequence);
    create index on bank_lines (source_id) where source_id is not null;
    create index on bank_lines (invoice_id) where invoice_id is not null;

    create table bank_balances (
      company_id uuid not null references companies,
      account text not null,
      date date not null,
      amount chf not null,
      primary key (company_id, account)
    );
  `.execute(db);
}
