import { getCorrectionDate, planAccountMove } from '@treuva/domain/books/corrections';
import { createReversalPostings, type JournalRow } from '@treuva/domain/books/journal';
import type { JournalEntry } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { CalendarDate } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { recordActivity } from '../activity/recordActivity';
import { releaseBankLines } from '../bank/releaseLines';
import type { WriteContext } from '../context';
import { attachVoucher } from '../documents/vouchers';
import { updateExpenseRow } from '../expenses/expenseRows';
import { assertAccountsExist } from './chart';
import { findEffectiveRows } from './effectiveRows';
import { getJournalEntry } from './journalQueries';
import { lockLedger, type LedgerContext } from './ledger';
import { buildManualEntry, postAndReadEntry, type EntryContent } from './manualEntries';

interface Correction {
  ledger: LedgerContext;
  original: JournalEntry;
  reversedRows: JournalRow[];
  date: CalendarDate;
  reason: string;
}

type CorrectionInput = Input<'reverseManualEntry'>;

/** Locks the ledger and selects every row of the entry that is still in effect. */
async function prepareCorrection(
  context: WriteContext,
  { id, reason }: CorrectionInput,
): Promise<Correction> {
  const ledger = await lockLedger(context);
  const original = await getJournalEntry(ledger, { id });
  const reversedRows = await findEffectiveRows(ledger, { entryId: id });
  if (reversedRows.length === 0) throw new ApiError('entry_already_reversed');
  const date = getCorrectionDate(original.rows[0].date, ledger.company.lockDate, ledger.today);
  return { ledger, original, reversedRows, date, reason };
}

async function prepareManualCorrection(context: WriteContext, input: CorrectionInput) {
  const correction = await prepareCorrection(context, input);
  const { sourceType } = correction.original.rows[0];
  if (sourceType !== 'manual') throw new ApiError('entry_not_correctable');
  return correction;
}

async function postCorrection(
  { ledger, original, reversedRows, date, reason }: Correction,
  replacement?: EntryContent,
): Promise<JournalEntry> {
  const { sourceType, sourceId, invoiceId, entryNo } = original.rows[0];
  // Keeping the source lets a later cancellation find and mirror the re-entered rows.
  const source = { sourceType, sourceId, invoiceId, correctsEntryId: original.id };
  const reversal = { date, note: reason, postings: createReversalPostings(reversedRows) };
  const contents = replacement ? [reversal, replacement] : [reversal];
  const entry = await postAndReadEntry(
    ledger,
    contents.map(content => ({ ...source, ...content })),
  );
  await releaseBankLines(ledger, sourceId);
  await recordActivity(ledger, {
    type: 'posting_corrected',
    invoiceId: invoiceId ?? undefined,
    subject: `#${entryNo}`,
    reason,
  });
  return entry;
}

/** The replacement gets the vouchers of the original. */
async function replaceEntry(
  correction: Correction,
  replacement: EntryContent,
): Promise<JournalEntry> {
  const { ledger, original } = correction;
  const { id } = await postCorrection(correction, replacement);
  for (const { documentId } of original.vouchers) {
    await attachVoucher(ledger, { documentId, entryId: id, date: replacement.date });
  }
  return getJournalEntry(ledger, { id });
}

export async function reverseManualEntry(
  context: WriteContext,
  input: CorrectionInput,
): Promise<JournalEntry> {
  return postCorrection(await prepareManualCorrection(context, input));
}

export async function correctManualEntry(
  context: WriteContext,
  input: Input<'correctManualEntry'>,
): Promise<JournalEntry> {
  const correction = await prepareManualCorrection(context, input);
  const { ledger, date } = correction;
  return replaceEntry(correction, await buildManualEntry(ledger, { date, ...input }));
}

export async function moveEntryAccount(
  context: WriteContext,
  input: Input<'moveEntryAccount'>,
): Promise<JournalEntry> {
  const correction = await prepareCorrection(context, input);
  const { ledger, original, date, reason } = correction;
  const { sourceType, sourceId } = original.rows[0];
  const sourceRows = await findEffectiveRows(ledger, { sourceType, sourceId });
  const { reversedRows, postings } = planAccountMove(correction.reversedRows, sourceRows, input);
  await assertAccountsExist(ledger, [input.toAccount]);
  const entry = await replaceEntry(
    { ...correction, reversedRows },
    { date, note: reason, postings },
  );
  if (sourceType === 'expense') {
    await updateExpenseRow(ledger, sourceId, { account: input.toAccount, entryId: entry.id });
  }
  return entry;
}
