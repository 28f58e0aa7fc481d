import type { ErrorDefinitions } from './definitions';

export const bookErrors = {
  unknown_account: [400, 'Account {{account}} is not in the chart of accounts.'],
  period_locked: [409, 'The books are locked up to and including {{lockDate}}.'],
} satisfies ErrorDefinitions;
