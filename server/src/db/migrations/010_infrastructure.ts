import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;

    create domain chf as numeric(28, 2);

    create function reject_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;

    -- Unlogged, because losing the counters in a crash is harmless.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table worker_heartbeats (
      pool_id text primary key,
      seen_at timestamptz not null
    );

    create table register_cache (
      query text primary key,
      records jsonb not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}
