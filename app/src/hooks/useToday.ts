import { toZurichDate, type CalendarDate } from '@treuva/domain/dates';
import { useSyncExternalStore } from 'react';

const MS_PER_MINUTE = 60_000;

let cached: { minute: number; date: CalendarDate } | undefined;

/** Cached per minute, because Intl is slow on Android and every list row asks. */
function getToday(): CalendarDate {
  const minute = Math.floor(Date.now() / MS_PER_MINUTE);
  if (cached?.minute !== minute) cached = { minute, date: toZurichDate(new Date()) };
  return cached.date;
}

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, MS_PER_MINUTE);
  return () => clearInterval(timer);
}

/** Today in Europe/Zurich, which is the server's date wherever the phone is. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToMinutes, getToday);
}
