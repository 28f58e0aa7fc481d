import { bankEndpoints } from '@treuva/domain/contract/bank';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const bankFeature: Feature = {
  routes: bindRoutes(bankEndpoints, {}),
};
