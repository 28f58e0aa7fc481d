import type { Endpoints } from './endpoint';

export const reminderEndpoints = {} satisfies Endpoints;
