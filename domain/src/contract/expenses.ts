import type { Endpoints } from './endpoint';

export const expenseEndpoints = {} satisfies Endpoints;
