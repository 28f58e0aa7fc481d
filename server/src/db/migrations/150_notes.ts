import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notes (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint generated always as identity,
      target_type text not null,
      target_id uuid not null,
      -- One column per target type, so that each has a foreign key.
      invoice_id uuid generated always as (case target_type when 'invoice' then target_id end) stored,
      document_id uuid generated always as (case target_type when 'document' then target_id end) stored,
      contact_id uuid generated always as (case target_type when 'contact' then target_id end) stored,
      journal_row_id uuid,
      question_id uuid,
      text text not null,
      file_id uuid,
      is_question boolean not null,
      answered_at timestamptz,
      created_by uuid not null references users,
      created_at timestamptz not null,
      primary key (id, company_id),
      check ((target_type = 'posting') = (journal_row_id is not null)),
      check (target_type <> 'company' or target_id = company_id),
      foreign key (invoice_id, company_id) references invoices on delete cascade,
      foreign key (document_id, company_id) references documents on delete cascade,
      foreign key (contact_id, company_id) references contacts on delete cascade,
      foreign key (journal_row_id, company_id) references journal_rows,
      foreign key (question_id, company_id) references notes on delete cascade,
      foreign key (file_id, company_id) references files
    );
    create index on notes (company_id, sequence);
    create index on notes (company_id, sequence) where is_question and answered_at is null;
    create index on notes (target_id, sequence);
    create index on notes (invoice_id) where invoice_id is not null;
    create index on notes (document_id) where document_id is not null;
    create index on notes (contact_id) where contact_id is not null;
    create index on notes (question_id) where question_id is not null;
    create index on notes (file_id) where file_id is not null;

    create function queue_note_file_deletion() returns trigger language plpgsql as $$
    begin
      perform graphile_worker.add_job(
        'delete_note_file',
        json_build_object('companyId', old.company_id, 'id', old.file_id),
        max_attempts => 10
      );
      return null;
    end $$;
    create trigger delete_file after delete on notes
      for each row when (old.file_id is not null) execute function queue_note_file_deletion();
  `.execute(db);
}
