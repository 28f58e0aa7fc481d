import type { Endpoints } from './endpoint';

export const bankEndpoints = {} satisfies Endpoints;
