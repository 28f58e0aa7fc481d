import { getFirstOpenDate, isPeriodOpen } from '@treuva/domain/books/journal';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { VatReturn } from '@treuva/domain/contract/vat';
import { formatPeriod } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { assertFileable, createSettlementPostings } from '@treuva/domain/vat/filing';
import { recordActivity } from '../activity/recordActivity';
import { lockLedger, postEntry, type LedgerContext } from '../books/ledger';
import { lockPeriod } from '../books/periodLock';
import type { WriteContext } from '../context';
import { calculateVatReturn } from './vatReturn';

/** Posts on the period's last day, or on the first open day if that is already locked. */
function postSettlement(ledger: LedgerContext, vatReturn: VatReturn, filingId: string) {
  const { lockDate } = ledger.company;
  return postEntry(ledger, {
    date: getFirstOpenDate(vatReturn.to, lockDate),
    sourceType: 'vat',
    sourceId: filingId,
    note: formatPeriod(vatReturn),
    postings: createSettlementPostings(vatReturn, vatReturn.filings.at(-1)?.amounts),
  });
}

async function saveFiling(ledger: LedgerContext, vatReturn: VatReturn): Promise<void> {
  const { from, to, figures, rates, payableTax, roundingGap } = vatReturn;
  const id = crypto.randomUUID();
  const [settlementRow] = await postSettlement(ledger, vatReturn, id);
  await ledger.db
    .insertInto('vatFilings')
    .values({
      id,
      companyId: ledger.companyId,
      periodFrom: from,
      periodTo: to,
      amounts: { figures, rates, payableTax, roundingGap },
      entryId: settlementRow?.entryId,
      filedBy: ledger.user.id,
      filedAt: ledger.now,
    })
    .execute();
}

export async function fileVatReturn(
  context: WriteContext,
  { payableTax, ...period }: Input<'fileVatReturn'>,
): Promise<VatReturn> {
  const ledger = await lockLedger(context);
  const vatReturn = await calculateVatReturn(ledger, period);
  assertFileable(vatReturn);
  if (payableTax && payableTax !== vatReturn.payableTax) throw new ApiError('vat_return_changed');

  await saveFiling(ledger, vatReturn);
  await recordActivity(ledger, {
    type: 'vat_return_filed',
    subject: formatPeriod(period),
    amount: vatReturn.payableTax,
  });
  if (isPeriodOpen(ledger.company.lockDate, period.to)) {
    await lockPeriod(ledger, { lockDate: period.to });
  }
  return calculateVatReturn(ledger, period);
}
