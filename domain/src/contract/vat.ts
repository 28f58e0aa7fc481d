import type { Endpoints } from './endpoint';

export const vatEndpoints = {} satisfies Endpoints;
