import type { CalendarDate, Clock, Timestamp } from '@treuva/domain/dates';

export interface AdjustableClock extends Clock {
  /** Jumps to `instant` and keeps running from there. */
  setTime(instant: Timestamp): void;
  /** Jumps to the morning of `date`. */
  setDate(date: CalendarDate): void;
  reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  const setTime = (instant: Timestamp) => {
    offsetMs = Date.parse(instant) - Date.now();
  };
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime,
    setDate: date => setTime(`${date}T08:30:00Z`),
    reset() {
      offsetMs = 0;
    },
  };
}
