import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table companies (
      id uuid primary key,
      legal_name text not null,
      legal_form text not null,
      seat text not null,
      uid text,
      vat_registered boolean not null,
      vat_registered_from date,
      vat_number text,
      vat_method text not null,
      vat_basis text not null,
      address jsonb not null,
      iban text,
      qr_iban text,
      logo_file_id uuid,
      reply_to_email text,
      fiscal_year_start integer not null check (fiscal_year_start between 1 and 12),
      invoice_prefix text not null,
      next_invoice_no integer not null,
      reminder_fee_chf chf not null check (reminder_fee_chf >= 0),
      lock_date date,
      created_at timestamptz not null
    );
  `.execute(db);
}
