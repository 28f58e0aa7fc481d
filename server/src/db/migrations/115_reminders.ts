import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table reminders (
      id uuid not null,
      company_id uuid not null,
      invoice_id uuid not null,
      level integer not null check (level between 1 and 3),
      date date not null,
      sent_at timestamptz not null,
      fee_chf chf not null check (fee_chf >= 0),
      delivery_id uuid not null,
      primary key (invoice_id, company_id, level),
      foreign key (invoice_id, company_id) references invoices,
      foreign key (delivery_id, company_id) references deliveries
    );
  `.execute(db);
}
