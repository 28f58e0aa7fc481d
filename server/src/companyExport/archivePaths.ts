import path from 'node:path';

/** Leaves room for a counter and an extension within the 255 bytes that file systems allow. */
const MAX_STEM_BYTES = 150;

const UNSAFE_CHARACTERS = /[\p{Control}\p{Bidi_Control}/\\:*?"<>|]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;

function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

function sanitizeName(name: string): { stem: string; extension: string } {
  const stem = truncateToBytes(name.replace(EXTENSION, '').normalize('NFC'), MAX_STEM_BYTES)
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '_$1');
  return { stem: stem || '_', extension: EXTENSION.exec(name)?.[0] ?? '' };
}

/** Returns an unused path for `name` in `directory` that is valid on Windows, macOS and Linux. */
export type AllocatePath = (directory: string, name: string) => string;

export function createPathAllocator(): AllocatePath {
  // Keys are in lower case, because Windows and macOS ignore case.
  const useCounts = new Map<string, number>();
  return (directory, name) => {
    const { stem, extension } = sanitizeName(name);
    const buildPath = (counter: number) =>
      path.posix.join(directory, stem + (counter > 1 ? ` (${counter})` : '') + extension);
    const buildKey = (counter: number) => buildPath(counter).toLowerCase();

    let counter = useCounts.get(buildKey(1)) ?? 1;
    while (useCounts.has(buildKey(counter))) counter++;
    useCounts.set(buildKey(counter), 1).set(buildKey(1), counter);
    return buildPath(counter);
  };
}
