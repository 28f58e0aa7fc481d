import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table deliveries (
      id uuid not null,
      company_id uuid not null,
      invoice_id uuid not null,
      sequence bigint generated always as identity,
      content jsonb not null,
      kind text not null generated always as (content ->> 'kind') stored,
      reminder_level integer generated always as ((content ->> 'level')::integer) stored,
      status text not null,
      recipient text check (recipient is not null or status = 'shared'),
      failure_reason text,
      failure_detail text,
      resend_count integer not null default 0,
      pdf_file_id uuid,
      status_changed_at timestamptz not null,
      created_by uuid not null references users,
      created_at timestamptz not null,
      primary key (id, company_id),
      foreign key (invoice_id, company_id) references invoices,
      foreign key (pdf_file_id, company_id) references files on delete set null (pdf_file_id)
    );
    create index on deliveries (invoice_id);
    create index on deliveries (pdf_file_id) where pdf_file_id is not null;
    create index on deliveries (company_id, invoice_id) where status = 'failed';
  `.execute(db);
}
