import { hasRequestBody, type Endpoint } from './endpoint';

export interface HttpRequest {
  method: Endpoint['method'];
  /** The path and query, relative to the server's address. */
  url: string;
  body?: Record<string, unknown>;
}

const PATH_PARAMETER = /:(\w+)/g;

/** Serializes values for a query or multipart form. Null and undefined are left out. */
export function toTextFields(values: object): [name: string, text: string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

export function getPathParameters(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PATH_PARAMETER) ?? []).map(segment => segment.slice(1));
}

/** Distributes `input` over the path, query and body of `endpoint`. */
export function buildRequest(endpoint: Endpoint, input: object = {}): HttpRequest {
  const { method } = endpoint;
  const values: Record<string, unknown> = { ...input };
  const pathParameters = getPathParameters(endpoint);
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
  const remainder = Object.fromEntries(
    Object.entries(values).filter(([name]) => !pathParameters.includes(name)),
  );
  if (hasRequestBody(endpoint)) return { method, url: path, body: remainder };

  const query = toTextFields(remainder)
    .map(([name, text]) => `${name}=${encodeURIComponent(text)}`)
    .join('&');
  return { method, url: query ? `${path}?${query}` : path };
}
