import type { Endpoints } from './endpoint';

export const deliveryEndpoints = {} satisfies Endpoints;
