import type { ErrorDefinitions } from './definitions';

export const deliveryErrors = {} satisfies ErrorDefinitions;
