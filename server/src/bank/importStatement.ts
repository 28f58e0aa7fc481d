import { planImport, type EntryPlan } from '@treuva/domain/bank/planImport';
import { calculateBalanceGap, type Statement } from '@treuva/domain/bank/statement';
import type { BankImportSummary } from '@treuva/domain/contract/bank';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import { ApiError } from '@treuva/domain/errors/apiError';
import { groupBy } from '@treuva/domain/groupBy';
import { sumMoney } from '@treuva/domain/money';
import { formatIban } from '@treuva/domain/swiss/iban';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, type LedgerContext } from '../books/ledger';
import type { WriteContext } from '../context';
import type { UploadedFile } from '../http/route';
import { findKnownEntries, saveEntries } from './entryRows';
import { buildLineRows, findLineRows, replaceLineRows, updateLineRows } from './lineRows';
import { payInvoices } from './payInvoices';
import { saveClosingBalance } from './summary';
import type { LineRow } from './tables';

function assertOwnAccounts({ iban, qrIban }: Company, statements: readonly Statement[]): void {
  const foreignStatement = statements.find(({ account }) => account !== iban && account !== qrIban);
  if (foreignStatement)
    throw new ApiError('other_bank_account', { account: formatIban(foreignStatement.account) });
}

/** New details do not make a reopened line or a possible duplicate eligible for automatic booking. */
function buildPlannedLines(
  ledger: LedgerContext,
  plan: EntryPlan,
  previousLines: LineRow[],
): LineRow[] {
  const inheritedReason = previousLines
    .map(line => line.reviewReason)
    .find(reason => reason === 'reopened' || reason === 'possible_duplicate');
  return buildLineRows(ledger, plan.entry, previousLines).map(line => ({
    ...line,
    reviewReason: plan.duplicatePositions.has(line.position)
      ? 'possible_duplicate'
      : (inheritedReason ?? line.reviewReason),
  }));
}

/** Returns the saved lines. An entry with a resolved line keeps its lines, so nothing posts twice. */
async function importLines(ledger: LedgerContext, plans: readonly EntryPlan[]): Promise<LineRow[]> {
  const detailedIds = plans.filter(plan => plan.outcome === 'detailed').map(plan => plan.entry.id);
  const storedLines = await findLineRows(ledger, 'bankEntryId', detailedIds);
  const linesByEntryId = groupBy(storedLines, line => line.bankEntryId);

  const newLines: LineRow[] = [];
  const retainedLines: LineRow[] = [];
  for (const plan of plans.filter(({ outcome }) => outcome !== 'repeated')) {
    const previousLines = linesByEntryId.get(plan.entry.id) ?? [];
    if (previousLines.some(line => line.status !== 'review')) retainedLines.push(...previousLines);
    else newLines.push(...buildPlannedLines(ledger, plan, previousLines));
  }

  const lines = await payInvoices(ledger, newLines);
  await replaceLineRows(ledger, lines);
  await updateLineRows(ledger, retainedLines, { hasDeferredDetails: true });
  return lines;
}

export async function importBankStatement(
  context: WriteContext,
  { acceptOtherAccount }: Input<'importBankStatement'>,
  { bytes, fileName }: UploadedFile,
): Promise<BankImportSummary> {
  const { messageType, statements } = await context.services.compute.run('readCamtFile', bytes);
  // The lock makes a concurrent import wait, and then see this one's entries as known.
  const ledger = await lockLedger(context);
  if (!acceptOtherAccount) assertOwnAccounts(ledger.company, statements);

  const entries = statements.flatMap(statement => statement.entries);
  const knownEntries = await findKnownEntries(ledger, entries);
  const plans = planImport({
    messageType,
    statements,
    knownEntries,
    createId: () => crypto.randomUUID(),
  });
  await saveEntries(ledger, plans);
  const lines = await importLines(ledger, plans);
  for (const statement of statements) await saveClosingBalance(ledger, statement);
  await recordActivity(ledger, {
    type: 'statement_imported',
    subject: fileName,
    count: lines.length,
  });

  const matched = lines.filter(line => line.status === 'booked').length;
  return {
    imported: lines.length,
    matched,
    toReview: lines.length - matched,
    duplicates: entries.flatMap(entry => entry.details).length - lines.length,
    pending: statements.reduce((count, { pendingCount }) => count + pendingCount, 0),
    balanceGap: sumMoney(statements.map(calculateBalanceGap)),
  };
}
