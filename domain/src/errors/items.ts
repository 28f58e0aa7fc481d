import type { ErrorDefinitions } from './definitions';

export const itemErrors = {
  item_not_found: [404, 'The item or variant {{id}} does not exist.'],
} satisfies ErrorDefinitions;
