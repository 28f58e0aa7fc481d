import type { Endpoints } from './endpoint';

export const reportEndpoints = {} satisfies Endpoints;
