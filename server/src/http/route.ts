import type { Readable } from 'node:stream';
import type {
  Endpoint,
  EndpointInput,
  Endpoints,
  FileOutput,
  JsonOutput,
} from '@treuva/domain/contract/endpoint';
import type { MemberContext, PublicContext, Transactional, UserContext } from '../context';

export interface UploadedFile {
  fileName: string;
  bytes: Buffer;
}

export interface FileResponse {
  fileName: string;
  mimeType: string;
  body: Buffer | Readable;
}

type SessionContext<E extends Endpoint> = E['access'] extends 'user' ? UserContext : MemberContext;

/** Every authenticated request other than a GET runs in a transaction. */
type HandlerContext<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['method'] extends 'GET'
    ? SessionContext<E>
    : Transactional<SessionContext<E>>;

type HandlerResult<E extends Endpoint> =
  E['output'] extends JsonOutput<infer Body>
    ? Promise<Body>
    : E['output'] extends FileOutput
      ? Promise<FileResponse>
      : Promise<void>;

type Handler<E extends Endpoint> = (
  context: HandlerContext<E>,
  input: EndpointInput<E>,
  file: E extends { upload: object } ? UploadedFile : undefined,
) => HandlerResult<E>;

export interface Route {
  name: string;
  endpoint: Endpoint;
  handle: (context: object, input: object, file?: UploadedFile) => Promise<unknown>;
}

/** Pairs each endpoint with its use case. A missing or mistyped handler does not compile. */
export function bindRoutes<Group extends Endpoints>(
  endpoints: Group,
  handlers: { [Name in keyof NoInfer<Group>]: Handler<Group[Name]> },
): Route[] {
  return Object.entries(endpoints).map(([name, endpoint]) => ({
    name,
    endpoint,
    handle: handlers[name] as unknown as Route['handle'],
  }));
}
