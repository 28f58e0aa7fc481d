import { RequestError } from './requestError';

const SERVER_URL_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?(\/[\w./-]*)?$/i;

/** Adds `https://` if `input` has no scheme, and removes trailing slashes. */
export function normalizeServerUrl(input: string, allowsHttp: boolean): string {
  const trimmed = input.trim().replace(/\/+$/, '');
  const url = trimmed.includes('://') ? trimmed : `https://${trimmed}`;
  if (!SERVER_URL_PATTERN.test(url)) {
    throw new RequestError({ code: 'invalid_server_url', message: `"${url}" is not a server URL` });
  }
  if (!allowsHttp && !/^https:/i.test(url)) {
    throw new RequestError({ code: 'insecure_server_url', message: `"${url}" does not use HTTPS` });
  }
  return url;
}
