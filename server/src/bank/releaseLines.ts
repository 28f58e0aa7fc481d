import { getLaterDate, type CalendarDate } from '@treuva/domain/dates';
import type { LedgerContext } from '../books/ledger';
import { canMatchLines, findBankRows } from './bookedSources';
import { buildLineRows, findLineRows, replaceLineRows, updateLineRows } from './lineRows';
import type { LineRow } from './tables';

async function applyDeferredDetails(ledger: LedgerContext, bankEntryId: string): Promise<void> {
  const previousLines = await findLineRows(ledger, 'bankEntryId', [bankEntryId]);
  if (previousLines.some(line => line.status !== 'review')) return;
  const entry = await ledger.db
    .selectFrom('bankEntries')
    .selectAll()
    .where(eb => eb.and({ companyId: ledger.companyId, id: bankEntryId }))
    .executeTakeFirstOrThrow();
  const lines = buildLineRows(ledger, entry, previousLines);
  await replaceLineRows(
    ledger,
    lines.map(line => ({ ...line, reviewReason: 'reopened' })),
  );
}

export async function returnLineToReview(
  ledger: LedgerContext,
  line: LineRow,
  reversalDate: CalendarDate = line.postingDate,
): Promise<void> {
  await updateLineRows(ledger, [line], {
    status: 'review',
    reviewReason: line.status === 'booked' ? 'reopened' : line.reviewReason,
    resolution: null,
    sourceId: null,
    invoiceId: null,
    postingDate: getLaterDate(line.postingDate, reversalDate),
  });
  if (line.hasDeferredDetails) await applyDeferredDetails(ledger, line.bankEntryId);
}

/** Call after reversing or correcting a source. The lines it no longer books return to review. */
export async function releaseBankLines(ledger: LedgerContext, sourceId: string): Promise<void> {
  const lines = await findLineRows(ledger, 'sourceId', [sourceId]);
  if (lines.length === 0) return;
  const rows = await findBankRows(ledger, [sourceId]);
  const retainedLines: LineRow[] = [];
  for (const line of lines) {
    if (canMatchLines(rows, [...retainedLines, line])) retainedLines.push(line);
    else await returnLineToReview(ledger, line, rows.at(-1)?.date);
  }
}
