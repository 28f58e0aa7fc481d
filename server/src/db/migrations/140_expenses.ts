import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table expenses (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint generated always as identity,
      status text not null check (status in ('proposed', 'unpaid', 'paid', 'reversed')),
      date date not null,
      supplier text not null,
      contact_id uuid,
      description text,
      account text not null,
      amounts jsonb not null,
      total chf not null check (total > 0),
      input_vat chf not null default 0,
      currency text not null,
      foreign_total numeric(28, 2),
      payment_method text not null check (payment_method in ('bank', 'cash', 'private', 'unpaid')),
      due_date date check (due_date is not null or status <> 'unpaid'),
      paid_date date check (paid_date is not null or status <> 'paid'),
      reference text,
      proposed_document_id uuid check (proposed_document_id is null or status = 'proposed'),
      entry_id uuid check ((entry_id is null) = (status = 'proposed')),
      reversal_reason text check ((reversal_reason is not null) = (status = 'reversed')),
      supplier_key text collate "C" not null,
      search_text text collate "C" not null,
      created_by uuid not null references users,
      created_at timestamptz not null,
      primary key (id, company_id),
      foreign key (contact_id, company_id) references contacts,
      foreign key (proposed_document_id, company_id) references documents
        on delete set null (proposed_document_id)
    );
    create index on expenses (company_id, date, sequence);
    create index on expenses (company_id, status, date, sequence);
    create index on expenses (company_id, account, date, sequence);
    create index on expenses (contact_id, date, sequence) where contact_id is not null;
    create index on expenses (proposed_document_id) where proposed_document_id is not null;
  `.execute(db);
}
