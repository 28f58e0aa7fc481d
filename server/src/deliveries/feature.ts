import { deliveryEndpoints } from '@treuva/domain/contract/deliveries';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const deliveryFeature: Feature = {
  routes: bindRoutes(deliveryEndpoints, {}),
};
