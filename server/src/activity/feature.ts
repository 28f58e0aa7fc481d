import { activityEndpoints } from '@treuva/domain/contract/activity';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { listActivities } from './listActivities';

export const activityFeature: Feature = {
  routes: bindRoutes(activityEndpoints, { listActivities }),
};
