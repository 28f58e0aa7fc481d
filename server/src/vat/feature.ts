import { vatEndpoints } from '@treuva/domain/contract/vat';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const vatFeature: Feature = {
  routes: bindRoutes(vatEndpoints, {}),
};
