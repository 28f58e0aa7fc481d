import { itemEndpoints } from '@treuva/domain/contract/items';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const itemFeature: Feature = {
  routes: bindRoutes(itemEndpoints, {}),
};
