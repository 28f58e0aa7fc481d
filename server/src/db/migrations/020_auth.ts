import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      display_name text not null,
      language text not null,
      created_at timestamptz not null
    );

    create table sign_in_codes (
      email text primary key,
      salt text not null,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users,
      token_hash text not null unique,
      token_expires_at timestamptz not null,
      refresh_token_hash text not null unique,
      previous_refresh_token_hash text unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table idempotency_keys (
      user_id uuid not null references users,
      key_hash text not null,
      request_hash text not null,
      response json,
      created_at timestamptz not null,
      primary key (user_id, key_hash)
    );
  `.execute(db);
}
