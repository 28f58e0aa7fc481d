import { reportEndpoints } from '@treuva/domain/contract/reports';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const reportFeature: Feature = {
  routes: bindRoutes(reportEndpoints, {}),
};
