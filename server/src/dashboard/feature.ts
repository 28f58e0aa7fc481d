import { dashboardEndpoints } from '@treuva/domain/contract/dashboard';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { getDashboard } from './dashboard';
import { getForecast, getForecastExplanation } from './forecast';
import { getSetupProgress } from './setupProgress';
import { getTodos, listCompanyOverviews } from './todos';

export const dashboardFeature: Feature = {
  routes: bindRoutes(dashboardEndpoints, {
    getDashboard,
    getForecast,
    getForecastExplanation,
    getTodos,
    getSetupProgress,
    listCompanyOverviews,
  }),
};
