import type { EndpointName, Output } from '@treuva/domain/contract/endpoints';
import type { ErrorBody } from '@treuva/domain/errors/apiError';

/** Read by responseSchemas.ts through the compiler API. */
export type ResponseTypes = { [Name in EndpointName]: Output<Name> } & { error: ErrorBody };
