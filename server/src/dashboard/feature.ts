import { dashboardEndpoints } from '@treuva/domain/contract/dashboard';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const dashboardFeature: Feature = {
  routes: bindRoutes(dashboardEndpoints, {}),
};
