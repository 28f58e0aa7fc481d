import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table contacts (
      id uuid not null,
      company_id uuid not null references companies,
      kind text not null,
      type text not null,
      name text not null,
      first_name text,
      last_name text,
      uid text,
      email text,
      phone text,
      iban text,
      address jsonb not null,
      language text not null,
      payment_term_days integer not null,
      import_source text,
      archived boolean not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      sort_name text collate "C" not null,
      search_text text collate "C" not null,
      primary key (id, company_id)
    );
    create index on contacts (company_id, archived, sort_name, id);
  `.execute(db);
}
