import type { ErrorDefinitions } from './definitions';

export const bankErrors = {} satisfies ErrorDefinitions;
