export function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Unlike slice(), it never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length > maxLength ? Array.from(text).slice(0, maxLength).join('') : text;
}
