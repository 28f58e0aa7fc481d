import type { ErrorDefinitions } from './definitions';

export const companyErrors = {} satisfies ErrorDefinitions;
