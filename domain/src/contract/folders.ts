import type { Endpoints } from './endpoint';

export const folderEndpoints = {} satisfies Endpoints;
