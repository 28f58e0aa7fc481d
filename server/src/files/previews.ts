import type { Input } from '@treuva/domain/contract/endpoints';
import type { PagePreview, PreviewImage } from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import type { PreviewOptions } from './renderPreview';
import { getStoredFile, readFileBytes } from './storedFiles';

const THUMBNAIL_OPTIONS = { pageLimit: 1, longSidePixels: 320 };

async function renderStoredFile(context: CompanyContext, fileId: string, options: PreviewOptions) {
  const { mimeType } = await getStoredFile(context, fileId);
  const bytes = await readFileBytes(context, fileId);
  return context.services.compute.run('renderPreview', { bytes, mimeType, ...options });
}

export function getFilePages(
  context: CompanyContext,
  { id, ...options }: Input<'getFilePages'>,
): Promise<PagePreview> {
  return renderStoredFile(context, id, options);
}

export async function getFileThumbnail(
  context: CompanyContext,
  { id }: Input<'getFileThumbnail'>,
): Promise<PreviewImage> {
  const { pages } = await renderStoredFile(context, id, THUMBNAIL_OPTIONS);
  if (!pages[0]) throw new ApiError('file_damaged');
  return pages[0];
}
