import type { ErrorDefinitions } from './definitions';

export const teamErrors = {} satisfies ErrorDefinitions;
