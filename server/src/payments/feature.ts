import { paymentEndpoints } from '@treuva/domain/contract/payments';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const paymentFeature: Feature = {
  routes: bindRoutes(paymentEndpoints, {}),
};
