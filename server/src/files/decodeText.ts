import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Returns null if `bytes` are in no supported encoding. */
export function decodeText(bytes: Uint8Array): string | null {
  const encoding = chardet.detect(bytes) ?? '';
  return iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
}
