import type { ErrorDefinitions } from './definitions';

export const bookErrors = {
  period_locked: [409, 'The books are locked up to and including {{lockDate}}.'],
} satisfies ErrorDefinitions;
