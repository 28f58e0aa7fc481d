import { baseService, defineQuery, defineTransientQuery } from './baseService';

const dashboardService = baseService.injectEndpoints({
  endpoints: build => ({
    getDashboard: defineQuery(build, 'getDashboard'),
    getForecast: defineQuery(build, 'getForecast'),
    getForecastExplanation: defineQuery(build, 'getForecastExplanation'),
    getTodos: defineQuery(build, 'getTodos'),
    getSetupProgress: defineQuery(build, 'getSetupProgress'),
    // Transient, so that one company's stored cache never holds another company's figures.
    listCompanyOverviews: defineTransientQuery(build, 'listCompanyOverviews'),
  }),
});

export const {
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useGetForecastQuery,
  useGetForecastExplanationQuery,
  useGetTodosQuery,
  useGetSetupProgressQuery,
  useListCompanyOverviewsQuery,
} = dashboardService;
