import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table files (
      id uuid not null,
      company_id uuid not null references companies,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null,
      sha256 text not null,
      created_at timestamptz not null,
      primary key (id, company_id)
    );
    create index on files (company_id, sha256);

    alter table companies add foreign key (logo_file_id, id) references files;
  `.execute(db);
}
