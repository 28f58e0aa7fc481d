const DAY_MS = 86_400_000;

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getMaxDate(first: string, second: string): string {
  return first > second ? first : second;
}
