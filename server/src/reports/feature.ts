import { reportEndpoints } from '@treuva/domain/contract/reports';
import { getAccountBalances } from '../books/balances';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const reportFeature: Feature = {
  routes: bindRoutes(reportEndpoints, {
    getBalances: async (context, range) => ({ items: await getAccountBalances(context, range) }),
  }),
};
