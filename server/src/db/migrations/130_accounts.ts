import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      company_id uuid not null references companies,
      number text not null,
      names jsonb not null,
      primary key (company_id, number)
    );
  `.execute(db);
}
