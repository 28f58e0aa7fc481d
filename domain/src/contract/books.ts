import type { Endpoints } from './endpoint';

export const bookEndpoints = {} satisfies Endpoints;
