import { reminderEndpoints } from '@treuva/domain/contract/reminders';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { listDueReminders } from './dueReminders';
import { previewReminder } from './previewReminder';
import { sendReminder, sendReminders } from './sendReminders';
import { waiveFees } from './waiveFees';

export const reminderFeature: Feature = {
  routes: bindRoutes(reminderEndpoints, {
    previewReminder,
    sendReminder,
    listDueReminders,
    sendReminders,
    waiveFees,
  }),
};
