import type { Endpoints } from './endpoint';

export const paymentEndpoints = {} satisfies Endpoints;
