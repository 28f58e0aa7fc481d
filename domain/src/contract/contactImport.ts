import type { Endpoints } from './endpoint';

export const contactImportEndpoints = {} satisfies Endpoints;
