import { formatDate, type DateRange } from '../dates';

/** Formats as `01.01.2027 – 31.12.2027`. */
export function formatPeriod({ from, to }: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to)}`;
}
