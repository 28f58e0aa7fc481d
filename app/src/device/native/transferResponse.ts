import { parseFileName } from '../contentDisposition';
import type { LocalFile } from '../device';

export type ResponseHeaders = Record<string, string>;

/** blob-util keeps the server's spelling of header names, which is lowercase over HTTP/2. */
function findHeader(headers: ResponseHeaders, lowercaseName: string): string | undefined {
  return Object.entries(headers).find(([name]) => name.toLowerCase() === lowercaseName)?.[1];
}

/** Throws if the response is not an attachment, such as the page of a captive portal. */
export function parseAttachmentHeaders(
  headers: ResponseHeaders,
): Pick<LocalFile, 'name' | 'mimeType'> {
  const disposition = findHeader(headers, 'content-disposition');
  if (!disposition) throw new Error('The response has no Content-Disposition header');
  const contentType = findHeader(headers, 'content-type') ?? 'application/octet-stream';
  return { name: parseFileName(disposition), mimeType: contentType.replace(/;.*/, '') };
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
export function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
