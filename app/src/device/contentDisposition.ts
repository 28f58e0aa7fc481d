/** Reads the file name from our server's Content-Disposition header. */
export function parseFileName(header: string | null | undefined): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(header ?? '')?.[1];
  if (encodedName) return decodeURIComponent(encodedName);
  const match = /filename=(?:"((?:[^"\\]|\\.)*)"|([^;]+))/i.exec(header ?? '');
  return match?.[1]?.replace(/\\(.)/g, '$1') ?? match?.[2] ?? 'download';
}
