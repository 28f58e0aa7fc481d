import { createReversalPostings } from '@treuva/domain/books/journal';
import { createOpeningPostings, toOpeningBalances } from '@treuva/domain/books/openingBalances';
import type { OpeningBalances } from '@treuva/domain/contract/books';
import type { Input } from '@treuva/domain/contract/endpoints';
import { recordActivity } from '../activity/recordActivity';
import type { CompanyContext, WriteContext } from '../context';
import { assertAccountsExist } from './chart';
import { findEffectiveRows } from './effectiveRows';
import { lockLedger, postEntries } from './ledger';

/** The company is the source of its opening balances. A carried-over invoice has its own source. */
function findOpeningRows(context: CompanyContext) {
  return findEffectiveRows(context, { sourceType: 'opening', sourceId: context.companyId });
}

export async function getOpeningBalances(context: CompanyContext): Promise<OpeningBalances> {
  const rows = await findOpeningRows(context);
  return { date: rows[0]?.date ?? null, balances: toOpeningBalances(rows) };
}

export async function setOpeningBalances(
  context: WriteContext,
  { date, balances }: Input<'setOpeningBalances'>,
): Promise<OpeningBalances> {
  const ledger = await lockLedger(context);
  await assertAccountsExist(
    ledger,
    balances.map(({ account }) => account),
  );
  const previousRows = await findOpeningRows(ledger);
  const [previous] = previousRows;
  const source = {
    sourceType: 'opening',
    sourceId: ledger.companyId,
    correctsEntryId: previous?.entryId,
  } as const;

  const rows = await postEntries(ledger, [
    { ...source, date: previous?.date ?? date, postings: createReversalPostings(previousRows) },
    { ...source, date, postings: createOpeningPostings(balances) },
  ]);
  const lastRow = rows.at(-1);
  if (lastRow) {
    await recordActivity(ledger, { type: 'entry_posted', subject: `#${lastRow.entryNo}`, date });
  }
  return getOpeningBalances(ledger);
}
