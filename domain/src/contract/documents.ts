import type { Endpoints } from './endpoint';

export const documentEndpoints = {} satisfies Endpoints;
