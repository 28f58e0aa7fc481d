import type { Endpoints } from './endpoint';

export const activityEndpoints = {} satisfies Endpoints;
