import { i18n } from '../../i18n/i18n';

/** Formats as `2nd reminder`. */
export function formatReminderLevel(level: number): string {
  return i18n.t(`reminders.level.${level as 1 | 2 | 3}`);
}
