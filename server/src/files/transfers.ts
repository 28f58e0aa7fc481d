import type { FileInfo } from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import { fileTypeFromBuffer } from 'file-type';
import type { CompanyContext, WriteContext } from '../context';
import type { FileResponse, UploadedFile } from '../http/route';
import { getStoredFile, readFileBytes, storeFile } from './storedFiles';
import type { StoredFile } from './tables';

const ACCEPTED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'];

function toFileInfo({ id, fileName, mimeType, sizeBytes }: StoredFile): FileInfo {
  return { fileId: id, fileName, mimeType, sizeBytes };
}

export async function uploadFile(
  context: WriteContext,
  _input: object,
  upload: UploadedFile,
): Promise<FileInfo> {
  const mimeType = (await fileTypeFromBuffer(upload.bytes))?.mime ?? '';
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) throw new ApiError('unsupported_file_type');
  if (mimeType.startsWith('image/'))
    await context.services.compute.run('assertImageSize', upload.bytes);
  return toFileInfo(await storeFile(context, { ...upload, mimeType }));
}

export async function getFileInfo(
  context: CompanyContext,
  { id }: { id: string },
): Promise<FileInfo> {
  return toFileInfo(await getStoredFile(context, id));
}

export async function downloadFile(
  context: CompanyContext,
  { id }: { id: string },
): Promise<FileResponse> {
  const { fileName, mimeType } = await getStoredFile(context, id);
  return { fileName, mimeType, body: await readFileBytes(context, id) };
}
