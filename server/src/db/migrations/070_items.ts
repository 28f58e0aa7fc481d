import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table items (
      id uuid not null,
      company_id uuid not null references companies,
      type text not null,
      name text not null,
      description text not null,
      unit text not null,
      unit_price_chf numeric not null,
      discount_pct numeric not null,
      vat_rate text not null,
      archived boolean not null,
      sort_name text not null,
      search_text text not null,
      primary key (id, company_id)
    );
    create index on items (company_id, archived, sort_name, id);

    create table item_variants (
      id uuid not null,
      company_id uuid not null,
      item_id uuid not null,
      position integer not null,
      name text not null,
      sku text,
      price_override_chf numeric,
      primary key (id, company_id),
      foreign key (item_id, company_id) references items on delete cascade
    );
    create index on item_variants (item_id);

    create table item_files (
      company_id uuid not null,
      item_id uuid not null,
      usage text not null check (usage in ('image', 'attachment')),
      position integer not null,
      file_id uuid not null,
      primary key (item_id, usage, position),
      foreign key (item_id, company_id) references items on delete cascade,
      foreign key (file_id, company_id) references files
    );
    create index on item_files (file_id);
  `.execute(db);
}
