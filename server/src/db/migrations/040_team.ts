import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table memberships (
      id uuid primary key,
      company_id uuid not null references companies,
      user_id uuid references users,
      email text not null,
      role text not null check (role in ('owner', 'admin', 'member', 'viewer', 'operator')),
      status text not null check (status in ('invited', 'active', 'removed')),
      invited_at timestamptz not null,
      accepted_at timestamptz,
      mail_failed_at timestamptz,
      unique (email, company_id),
      check (status <> 'active' or user_id is not null)
    );
    create index on memberships (company_id);
    create index on memberships (user_id);

    create table activities (
      id uuid not null default gen_random_uuid(),
      sequence bigint generated always as identity,
      company_id uuid not null references companies,
      type text not null,
      invoice_id uuid,
      details jsonb not null,
      created_by uuid not null references users,
      created_at timestamptz not null,
      primary key (company_id, sequence)
    );
    create index on activities (invoice_id) where invoice_id is not null;
    create trigger append_only before update or delete or truncate on activities
      for each statement execute function reject_change();
  `.execute(db);
}
