import type { ErrorDefinitions } from './definitions';

export const itemErrors = {
  item_not_found: [404, 'The item or variant {{id}} does not exist.'],
  item_in_use: [409, 'The item is on an issued invoice. Archive it instead.'],
} satisfies ErrorDefinitions;
