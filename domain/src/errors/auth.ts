import type { ErrorDefinitions } from './definitions';

export const authErrors = {
  invalid_code: [401, 'The sign-in code is wrong, expired or already used.'],
  mail_unavailable: [503, 'The sign-in code could not be mailed.'],
  register_unavailable: [503, 'The company register is not reachable.'],
} satisfies ErrorDefinitions;
