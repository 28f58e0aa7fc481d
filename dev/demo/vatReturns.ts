import { ACCOUNTS } from '@treuva/domain/books/accounts';
import type { VatReturn } from '@treuva/domain/contract/vat';
import { addDays, formatPeriod, type DateRange } from '@treuva/domain/dates';
import { getNextVatPeriod, getPreviousVatPeriod, getVatPeriod } from '@treuva/domain/vat/periods';
import type { DemoTeam } from './demoTeam';
import type { Timeline } from './timeline';

const FILING_DELAY_DAYS = 45;
const PAYMENT_DELAY_DAYS = 56;

function payVatReturn({ operator }: DemoTeam, vatReturn: VatReturn) {
  const accounts = { debitAccount: ACCOUNTS.vatSettlement, creditAccount: ACCOUNTS.bank };
  return operator.call('createManualEntry', {
    note: `Zahlung MWST ${formatPeriod(vatReturn)}`,
    rows: [{ ...accounts, amount: vatReturn.payableTax }],
  });
}

function scheduleQuarter(team: DemoTeam, timeline: Timeline, quarter: DateRange): void {
  timeline.schedule(addDays(quarter.to, FILING_DELAY_DAYS), async () => {
    const vatReturn = await team.operator.call('fileVatReturn', quarter);
    timeline.schedule(addDays(quarter.to, PAYMENT_DELAY_DAYS), () => payVatReturn(team, vatReturn));
  });
}

/** Files and pays every quarter except the last ended one, which stays on Home's to-do card. */
export function scheduleVatReturns(team: DemoTeam, timeline: Timeline): void {
  const lastEndedQuarter = getPreviousVatPeriod(getVatPeriod('quarter', timeline.today));
  let quarter = getVatPeriod('quarter', timeline.startDate);
  while (quarter.to < lastEndedQuarter.from) {
    scheduleQuarter(team, timeline, quarter);
    quarter = getNextVatPeriod(quarter);
  }
}
