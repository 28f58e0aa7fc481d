import type { CompanyContext } from '../context';
import { getStoredFile, readFileBytes } from '../files/storedFiles';

const MAX_CACHED_LOGOS = 200;

/** Oldest first. A stored file never changes, so an entry cannot become stale. */
const scaledLogos = new Map<string, Promise<Buffer | null>>();

async function scaleStoredLogo(context: CompanyContext, fileId: string): Promise<Buffer | null> {
  const file = await getStoredFile(context, fileId);
  const bytes = await readFileBytes(context, fileId);
  return context.services.compute.run('scaleLogo', { bytes, mimeType: file.mimeType });
}

/** Scales each logo once per process, because decoding a photo can take seconds. */
export function getScaledLogo(context: CompanyContext, fileId: string): Promise<Buffer | null> {
  const key = `${context.companyId}/${fileId}`;
  const cachedLogo = scaledLogos.get(key);
  if (cachedLogo) return cachedLogo;

  const [oldestKey] = scaledLogos.keys();
  if (oldestKey && scaledLogos.size >= MAX_CACHED_LOGOS) scaledLogos.delete(oldestKey);
  const logo = scaleStoredLogo(context, fileId);
  scaledLogos.set(key, logo);
  logo.catch(() => scaledLogos.delete(key));
  return logo;
}
