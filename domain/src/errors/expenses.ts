import type { ErrorDefinitions } from './definitions';

export const expenseErrors = {} satisfies ErrorDefinitions;
