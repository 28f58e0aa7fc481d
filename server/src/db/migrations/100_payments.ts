import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table payments (
      id uuid not null,
      company_id uuid not null,
      invoice_id uuid not null,
      sequence bigint generated always as identity,
      method text not null check (method in ('bank', 'credit')),
      amount chf not null,
      applied_amount chf not null check (applied_amount >= 0 and applied_amount <= amount),
      date date not null,
      note text,
      reversed_at timestamptz,
      reversal_reason text,
      primary key (id, company_id),
      foreign key (invoice_id, company_id) references invoices
    );
    create index on payments (invoice_id);

    create table credit_movements (
      sequence bigint generated always as identity,
      company_id uuid not null,
      contact_id uuid not null,
      source_id uuid not null,
      date date not null,
      amount chf not null check (amount <> 0),
      primary key (company_id, contact_id, sequence),
      foreign key (contact_id, company_id) references contacts
    );
    create trigger append_only before update or delete or truncate on credit_movements
      for each statement execute function reject_change();
  `.execute(db);
}
