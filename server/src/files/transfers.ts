import { hash } from 'node:crypto';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { FileInfo } from '@treuva/domain/contract/files';
import { ApiError } from '@treuva/domain/errors/apiError';
import { fileTypeFromBuffer } from 'file-type';
import type { CompanyContext, WriteContext } from '../context';
import { findIdenticalDocumentId } from '../documents/queries';
import type { FileResponse, UploadedFile } from '../http/route';
import { getStoredFile, readFileBytes, storeFile } from './storedFiles';
import type { StoredFile } from './tables';

/** The detected type of a HEIC photo depends on its major brand: heic, heix, mif1, hevc or msf1. */
const STORED_TYPE_BY_DETECTED_TYPE: Record<string, string> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  'image/heif': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif-sequence': 'image/heic',
};

function toFileInfo({ id, fileName, mimeType, sizeBytes }: StoredFile): FileInfo {
  return { fileId: id, fileName, mimeType, sizeBytes };
}

async function assertNoIdenticalDocument(context: CompanyContext, bytes: Buffer): Promise<void> {
  const documentId = await findIdenticalDocumentId(context, hash('sha256', bytes));
  if (documentId) throw new ApiError('duplicate_file', { documentId });
}

export async function uploadFile(
  context: WriteContext,
  { rejectDuplicate }: Input<'uploadFile'>,
  upload: UploadedFile,
): Promise<FileInfo> {
  const detectedType = await fileTypeFromBuffer(upload.bytes);
  const mimeType = detectedType && STORED_TYPE_BY_DETECTED_TYPE[detectedType.mime];
  if (!mimeType) throw new ApiError('unsupported_file_type');
  if (mimeType.startsWith('image/')) {
    await context.services.compute.run('assertImageSize', upload.bytes);
  }
  if (rejectDuplicate) await assertNoIdenticalDocument(context, upload.bytes);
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
