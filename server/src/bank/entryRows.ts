import { DUPLICATE_WINDOW_DAYS } from '@treuva/domain/bank/duplicates';
import type { KnownEntry } from '@treuva/domain/bank/identity';
import type { EntryPlan } from '@treuva/domain/bank/planImport';
import type { BankEntry } from '@treuva/domain/bank/statement';
import { addDays } from '@treuva/domain/dates';
import { sql } from 'kysely';
import type { LedgerContext } from '../books/ledger';
import { insertRows } from '../db/insertRows';

/** Returns the stored entries that are dated near enough to `entries` to be the same money. */
export async function findKnownEntries(
  { db, companyId }: LedgerContext,
  entries: readonly BankEntry[],
): Promise<KnownEntry[]> {
  const dates = entries.map(entry => entry.bookingDate).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) return [];
  return db
    .selectFrom('bankEntries')
    .select(['id', 'account', 'messageTypes', 'bankReference', 'bookingDate'])
    .select(['amount', 'currency', 'direction', 'isReversal', 'details'])
    .where('companyId', '=', companyId)
    .where('bookingDate', '>=', addDays(firstDate, -DUPLICATE_WINDOW_DAYS))
    .where('bookingDate', '<=', addDays(lastDate, DUPLICATE_WINDOW_DAYS))
    .orderBy('sequence')
    .execute();
}

export async function saveEntries(
  { db, companyId }: LedgerContext,
  plans: readonly EntryPlan[],
): Promise<void> {
  const newRows = plans
    .filter(plan => plan.outcome === 'new')
    .map(plan => ({ ...plan.entry, companyId }));
  const knownEntries = plans.filter(plan => plan.outcome !== 'new').map(plan => plan.entry);
  await insertRows(db, 'bankEntries', newRows);
  await sql`
    update bank_entries
    set message_types = known."messageTypes", is_reversal = known."isReversal",
      details = known.details
    from jsonb_to_recordset(${JSON.stringify(knownEntries)})
      as known (id uuid, "messageTypes" text[], "isReversal" boolean, details jsonb)
    where bank_entries.id = known.id and company_id = ${companyId}
  `.execute(db);
}
