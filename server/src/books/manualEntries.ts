import { createManualPostings, listRowAccounts } from '@treuva/domain/books/manualEntries';
import type { JournalEntry } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import { sumMoney } from '@treuva/domain/money';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { assertAccountsExist } from './chart';
import { getJournalEntry } from './journalQueries';
import { lockLedger, postEntries, type LedgerContext, type NewEntry } from './ledger';

export type EntryContent = Pick<NewEntry, 'date' | 'note' | 'postings'>;

export async function buildManualEntry(
  ledger: LedgerContext,
  { date = ledger.today, note, rows }: Input<'createManualEntry'>,
): Promise<EntryContent> {
  const postings = createManualPostings(rows, { company: ledger.company, date });
  await assertAccountsExist(ledger, listRowAccounts(rows));
  return { date, note, postings };
}

/** Posts `entries` and returns the last one. */
export async function postAndReadEntry(
  ledger: LedgerContext,
  entries: NewEntry[],
): Promise<JournalEntry> {
  const lastRow = (await postEntries(ledger, entries)).at(-1);
  if (!lastRow) throw new Error('entries must contain at least one posting');
  return getJournalEntry(ledger, { id: lastRow.entryId });
}

export async function createManualEntry(
  context: WriteContext,
  input: Input<'createManualEntry'>,
): Promise<JournalEntry> {
  const ledger = await lockLedger(context);
  const content = await buildManualEntry(ledger, input);
  const entry = await postAndReadEntry(ledger, [
    { ...content, sourceType: 'manual', sourceId: crypto.randomUUID() },
  ]);
  await recordActivity(ledger, {
    type: 'entry_posted',
    subject: `#${entry.rows[0].entryNo}`,
    date: content.date,
    amount: sumMoney(entry.rows.map(row => row.amount)),
  });
  return entry;
}
