import { sql, type Kysely, type RawBuilder } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Counts and sums of the invoices that are not drafts. The row without dates is the total of
    -- its state. Open invoices are counted a second time, by date.
    create table invoice_groups (
      company_id uuid not null references companies,
      state text not null,
      issue_date date,
      due_date date,
      invoice_count bigint not null,
      open_amount chf not null,
      paid_amount chf not null,
      unique nulls not distinct (company_id, due_date, issue_date, state)
    ) with (fillfactor = 50);
    create index on invoice_groups (company_id, issue_date);

    create function to_invoice_group(invoice invoices, sign integer)
    returns setof invoice_groups language sql immutable as $$
      select invoice.company_id,
        case
          when invoice.open_amount = 0 then invoice.status
          when invoice.paid_amount > 0 then 'partially_paid'
          else 'unpaid'
        end,
        case when is_dated then invoice.issue_date end,
        case when is_dated then invoice.due_date end,
        sign::bigint, (sign * invoice.open_amount)::chf, (sign * invoice.paid_amount)::chf
      from (values (false), (true)) as level (is_dated)
      where invoice.status <> 'draft' and (not is_dated or invoice.open_amount > 0)
    $$;

    create function add_inserted_invoices() returns trigger language plpgsql as $$
    begin
      ${addToGroups(selectChanges('new_rows', 1))};
      return null;
    end $$;
    create trigger group_inserted after insert on invoices referencing new table as new_rows
      for each statement execute function add_inserted_invoices();

    create function regroup_updated_invoices() returns trigger language plpgsql as $$
    begin
      ${addToGroups(sql`${selectChanges('new_rows', 1)} union all ${selectChanges('old_rows', -1)}`)};
      return null;
    end $$;
    create trigger group_updated after update on invoices
      referencing old table as old_rows new table as new_rows
      for each statement execute function regroup_updated_invoices();
  `.execute(db);
}

function selectChanges(transitionTable: string, sign: 1 | -1) {
  return sql`
    select change.*
    from ${sql.table(transitionTable)} invoice, to_invoice_group(invoice, ${sql.lit(sign)}) change
  `;
}

/**
 * A statement that changes no count or sum locks no group. Every other one holds the company's
 * lock, so the groups cannot cause a deadlock.
 */
function addToGroups(changes: RawBuilder<unknown>) {
  return sql`
    insert into invoice_groups as stored
    select company_id, state, issue_date, due_date,
      sum(invoice_count), sum(open_amount), sum(paid_amount)
    from (${changes}) changes
    group by 1, 2, 3, 4
    having sum(invoice_count) <> 0 or sum(open_amount) <> 0 or sum(paid_amount) <> 0
    on conflict (company_id, due_date, issue_date, state) do update
    set invoice_count = stored.invoice_count + excluded.invoice_count,
      open_amount = stored.open_amount + excluded.open_amount,
      paid_amount = stored.paid_amount + excluded.paid_amount
  `;
}
