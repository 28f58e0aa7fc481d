import type { Input } from '@treuva/domain/contract/endpoints';
import {
  MAX_PREVIEW_PAGES,
  type PagePreview,
  type PreviewImage,
} from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import type { PreviewOptions } from './renderPreview';
import { getPreviewsKey, getStoredFile, readFileBytes } from './storedFiles';
import type { StoredFile } from './tables';

const THUMBNAIL_OPTIONS = { pageLimit: 1, longSidePixels: 320 };

async function cachePreview(
  context: CompanyContext,
  file: StoredFile,
  key: string,
  preview: PagePreview,
) {
  const { fileStore } = context.services;
  await fileStore.write(key, Buffer.from(JSON.stringify(preview)));
  // If the file was deleted during rendering, its removal job may have run before this write.
  await getStoredFile(context, file.id).catch(async (error: unknown) => {
    await fileStore.remove(getPreviewsKey(file));
    throw error;
  });
}

/** Renders on the first request only. Files never change, so the cache needs no invalidation. */
async function getCachedPreview(
  context: CompanyContext,
  fileId: string,
  cacheName: string,
  options: PreviewOptions,
): Promise<PagePreview> {
  const { fileStore, compute } = context.services;
  const file = await getStoredFile(context, fileId);
  const key = `${getPreviewsKey(file)}/${cacheName}.json`;
  const cachedJson = await fileStore.readIfExists(key);
  if (cachedJson) return JSON.parse(cachedJson.toString()) as PagePreview;

  const bytes = await readFileBytes(context, fileId);
  const preview = await compute.run('renderPreview', {
    bytes,
    mimeType: file.mimeType,
    ...options,
  });
  if (preview.pages.length > 0) await cachePreview(context, file, key, preview);
  return preview;
}

export function getFilePages(
  context: CompanyContext,
  { id, firstPage = 1, pageLimit = MAX_PREVIEW_PAGES }: Input<'getFilePages'>,
): Promise<PagePreview> {
  return getCachedPreview(context, id, `pages-${firstPage}-${pageLimit}`, { firstPage, pageLimit });
}

export async function getFileThumbnail(
  context: CompanyContext,
  { id }: Input<'getFileThumbnail'>,
): Promise<PreviewImage> {
  const { pages } = await getCachedPreview(context, id, 'thumbnail', THUMBNAIL_OPTIONS);
  if (!pages[0]) throw new ApiError('file_damaged');
  return pages[0];
}
