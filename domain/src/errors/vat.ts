import type { ErrorDefinitions } from './definitions';

export const vatErrors = {} satisfies ErrorDefinitions;
