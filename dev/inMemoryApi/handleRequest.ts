import type { Endpoint } from '@treuva/domain/contract/endpoint';
import { endpoints, type EndpointName } from '@treuva/domain/contract/endpoints';
import { ApiError, createNotFoundError } from '@treuva/domain/errors/apiError';
import { hasPermission } from '@treuva/domain/roles';
import { validateInput } from '@treuva/domain/schemas/validate';
import type { RequestOptions } from '../../app/src/api/api';
import type { LocalFile } from '../../app/src/device/device';
import { accountHandlers } from './accountHandlers';
import { contactHandlers } from './contactHandlers';
import { contactImportHandlers } from './contactImportHandlers';
import { dashboardHandlers } from './dashboardHandlers';
import { documentHandlers } from './documentHandlers';
import { draftHandlers } from './draftHandlers';
import { invoiceQueryHandlers } from './invoiceQueries';
import { itemHandlers } from './itemHandlers';
import { lifecycleHandlers } from './lifecycleHandlers';
import type { Handlers, UserContext } from './records';
import { teamHandlers } from './teamHandlers';

export interface InMemoryRequest extends RequestOptions {
  name: EndpointName;
  input: object;
  file?: LocalFile;
}

type AnyHandler = (context: UserContext, input: unknown, file?: LocalFile) => unknown;

const handlers: Handlers = {
  ...accountHandlers,
  ...contactHandlers,
  ...contactImportHandlers,
  ...dashboardHandlers,
  ...documentHandlers,
  ...draftHandlers,
  ...invoiceQueryHandlers,
  ...itemHandlers,
  ...lifecycleHandlers,
  ...teamHandlers,
};

function authorizeRequest(context: UserContext, { name, companyId }: InMemoryRequest): UserContext {
  const { access } = endpoints[name];
  if (access === 'public' || access === 'user') return context;
  const records = context.companies.get(companyId ?? '');
  if (!records) throw new ApiError('not_a_member');
  if (!hasPermission(records.membership.role, access)) throw new ApiError('forbidden');
  return { ...context, ...records };
}

/** Throws `not_found` for an endpoint without a handler, such as a PDF or a report. */
export function handleRequest(context: UserContext, request: InMemoryRequest): unknown {
  const endpoint: Endpoint = endpoints[request.name];
  const handler = handlers[request.name] as AnyHandler | undefined;
  if (!handler) throw createNotFoundError();
  return handler(
    authorizeRequest(context, request),
    validateInput(endpoint.input, request.input),
    request.file,
  );
}
