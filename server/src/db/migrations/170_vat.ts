import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table zero_rate_reasons (
      company_id uuid not null references companies,
      sale_id uuid not null,
      reason text not null,
      primary key (company_id, sale_id)
    );

    create table vat_filings (
      id uuid not null,
      company_id uuid not null references companies,
      sequence bigint generated always as identity,
      period_from date not null,
      period_to date not null,
      amounts jsonb not null,
      entry_id uuid,
      filed_by uuid not null references users,
      filed_at timestamptz not null,
      primary key (id, company_id)
    );
    create index on vat_filings (company_id, period_to);
    create trigger append_only before update or delete or truncate on vat_filings
      for each statement execute function reject_change();

    create view vat_rows as
      select *,
        coalesce(invoice_id, source_id) as sale_id,
        reverses_row_id is not null as is_reversal,
        corrects_entry_id is not null as is_correction,
        case when vat_rate = '0' then (
          select reason from zero_rate_reasons
          where company_id = journal.company_id
            and sale_id = coalesce(journal.invoice_id, journal.source_id)
        ) end as zero_rate_reason
      from journal_rows journal;
  `.execute(db);
}
