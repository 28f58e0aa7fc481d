import { expenseEndpoints } from '@treuva/domain/contract/expenses';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const expenseFeature: Feature = {
  routes: bindRoutes(expenseEndpoints, {}),
};
