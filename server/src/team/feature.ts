import { teamEndpoints } from '@treuva/domain/contract/team';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const teamFeature: Feature = {
  routes: bindRoutes(teamEndpoints, {}),
};
