import type { Reminder } from '@treuva/domain/contract/reminders';

export interface ReminderTables {
  reminders: Reminder & { companyId: string };
}
