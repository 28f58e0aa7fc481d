import type { Endpoints } from './endpoint';

export const companyExportEndpoints = {} satisfies Endpoints;
