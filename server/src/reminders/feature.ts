import { reminderEndpoints } from '@treuva/domain/contract/reminders';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const reminderFeature: Feature = {
  routes: bindRoutes(reminderEndpoints, {}),
};
