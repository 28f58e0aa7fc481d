import type { ErrorDefinitions } from './definitions';

export const contactErrors = {} satisfies ErrorDefinitions;
