import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table folders (
      id uuid not null,
      company_id uuid not null references companies,
      parent_id uuid,
      name text not null,
      primary key (id, company_id),
      foreign key (parent_id, company_id) references folders
    );
    create index on folders (company_id, parent_id);

    create table documents (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint generated always as identity unique,
      origin text not null check (origin in ('upload', 'issued')),
      issue_date date check ((issue_date is not null) = (origin = 'issued')),
      folder_id uuid,
      file_id uuid not null,
      file_name text not null,
      tags text[] not null default '{}',
      ocr_status text not null check (ocr_status in ('pending', 'done', 'failed')),
      ocr_error jsonb,
      ocr_text text,
      alternative_text text,
      suggestion jsonb,
      suggested_contact_id uuid,
      is_booking_resolved boolean not null default false,
      awaits_booking boolean not null generated always as (
        suggestion ->> 'total' is not null and not is_booking_resolved
      ) stored,
      linked_contact_id uuid,
      linked_invoice_id uuid,
      uploaded_by uuid not null references users,
      uploaded_at timestamptz not null,
      primary key (id, company_id),
      foreign key (folder_id, company_id) references folders,
      foreign key (file_id, company_id) references files,
      foreign key (suggested_contact_id, company_id) references contacts
        on delete set null (suggested_contact_id),
      foreign key (linked_contact_id, company_id) references contacts
        on delete set null (linked_contact_id),
      foreign key (linked_invoice_id, company_id) references invoices
        on delete set null (linked_invoice_id)
    );
    create index on documents (company_id, sequence);
    create index on documents (company_id, origin, sequence);
    create index on documents (company_id, sequence) where awaits_booking;
    create index on documents (company_id, sequence) where tags <> '{}';
    create index on documents (company_id) where ocr_status = 'pending';
    create index on documents (company_id, folder_id, sequence) where folder_id is not null;
    create index on documents (linked_contact_id, sequence) where linked_contact_id is not null;
    create index on documents (linked_invoice_id) where linked_invoice_id is not null;
    create index on documents (suggested_contact_id) where suggested_contact_id is not null;
    create index on documents (file_id);
    create unique index on documents (file_id) where origin = 'issued';

    create table vouchers (
      company_id uuid not null,
      document_id uuid not null,
      entry_id uuid not null,
      date date not null,
      primary key (document_id, company_id, entry_id),
      foreign key (document_id, company_id) references documents on delete cascade
    );
    create index on vouchers (entry_id);

    create table search_entries (
      sequence bigint primary key references documents (sequence) on delete cascade,
      company_id uuid not null,
      words text collate "C" not null
    );
    -- Inline storage saves a TOAST lookup for each row that a search scans.
    alter table search_entries alter words set storage main;
    -- A search probes this index once per word, and each probe would read the whole pending list.
    create index search_entries_words on search_entries
      using gin (company_id, string_to_array(words, ' ')) with (fastupdate = off);

    create table search_words (
      company_id uuid not null,
      word text collate "C" not null,
      primary key (company_id, word)
    );
    create index search_words_trigrams on search_words
      using gin (company_id, word gin_trgm_ops) with (gin_pending_list_limit = 256);
  `.execute(db);
}
