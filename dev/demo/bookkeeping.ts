import {
  addDays,
  addMonths,
  getMonthRange,
  toMonth,
  type CalendarDate,
} from '@treuva/domain/dates';
import type { DemoTeam } from './demoTeam';
import type { Timeline } from './timeline';

/** Returns day `dayOfMonth` of every month of the timeline. */
export function listMonthlyDates(
  { startDate, today }: Timeline,
  dayOfMonth: number,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let month = toMonth(startDate); month <= toMonth(today); month = addMonths(month, 1)) {
    dates.push(addDays(getMonthRange(month).from, dayOfMonth - 1));
  }
  return dates;
}

export function scheduleBookkeeping({ operator }: DemoTeam, timeline: Timeline): void {
  timeline.schedule(timeline.startDate, () =>
    operator.call('setOpeningBalances', {
      date: timeline.startDate,
      balances: [
        { account: '1000', balance: '1500.00' },
        { account: '1020', balance: '64200.00' },
        { account: '1520', balance: '14400.00' },
        { account: '2800', balance: '-20000.00' },
        { account: '2970', balance: '-60100.00' },
      ],
    }),
  );

  for (const date of listMonthlyDates(timeline, 25)) {
    timeline.schedule(date, async () => {
      await operator.call('createManualEntry', {
        date,
        note: 'Löhne und Sozialversicherungen',
        rows: [
          { debitAccount: '5000', creditAccount: '1020', amount: '14600.00' },
          { debitAccount: '5700', creditAccount: '1020', amount: '1985.60' },
        ],
      });
      await operator.call('createManualEntry', {
        date,
        note: 'Abschreibung Informatik',
        rows: [{ debitAccount: '6800', creditAccount: '1520', amount: '400.00' }],
      });
    });
  }
}
