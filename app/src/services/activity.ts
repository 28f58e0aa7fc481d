import { baseService, defineList } from './baseService';

const activityService = baseService.injectEndpoints({
  endpoints: build => ({ listActivities: defineList(build, 'listActivities') }),
});

export const { useListActivitiesInfiniteQuery } = activityService;
