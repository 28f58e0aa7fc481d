import { addDays, addSeconds, toZurichDate, type CalendarDate } from '@treuva/domain/dates';
import type { AdjustableClock } from '../adjustableClock';

export interface Timeline {
  startDate: CalendarDate;
  today: CalendarDate;
  /** An action may schedule later ones. Those dated after `today` never run. */
  schedule(date: CalendarDate, action: () => Promise<unknown>): void;
  /** Runs the actions in date order, with the server's clock set to each date. */
  run(): Promise<void>;
}

/** Sets `clock` back to `startDate`. run() ends with the clock where it was before. */
export function createTimeline(clock: AdjustableClock, startDate: CalendarDate): Timeline {
  const endTime = clock.now();
  const createdAtMs = Date.now();
  const today = toZurichDate(endTime);
  const restoreClock = () =>
    clock.setTime(addSeconds(endTime.toISOString(), (Date.now() - createdAtMs) / 1000));
  clock.setDate(startDate);

  const actionsByDate: Record<string, (() => Promise<unknown>)[]> = {};
  return {
    startDate,
    today,
    schedule(date, action) {
      (actionsByDate[date] ??= []).push(action);
    },
    async run() {
      for (let date = startDate; date <= today; date = addDays(date, 1)) {
        if (date === today) restoreClock();
        else clock.setDate(date);
        for (const action of actionsByDate[date] ?? []) await action();
      }
    },
  };
}
