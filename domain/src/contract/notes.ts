import type { Endpoints } from './endpoint';

export const noteEndpoints = {} satisfies Endpoints;
