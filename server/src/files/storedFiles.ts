import { hash } from 'node:crypto';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import { insertRows } from '../db/insertRows';
import type { StoredFile } from './tables';

export interface NewFile {
  fileName: string;
  mimeType: string;
  bytes: Buffer;
}

export type FileReference = Pick<StoredFile, 'companyId' | 'id'>;

/** The common prefix of the company's files. */
export function getOriginalsKey(companyId: string): string {
  return `${companyId}/originals`;
}

export function getFileKey(file: FileReference): string {
  return `${getOriginalsKey(file.companyId)}/${file.id}`;
}

/** The common prefix of the file's cached previews. */
export function getPreviewsKey(file: FileReference): string {
  return `${file.companyId}/previews/${file.id}`;
}

/** Call inside a transaction, so that a failed write leaves no row. */
export async function storeFile(context: CompanyContext, newFile: NewFile): Promise<StoredFile> {
  const file: StoredFile = {
    id: crypto.randomUUID(),
    companyId: context.companyId,
    fileName: newFile.fileName,
    mimeType: newFile.mimeType,
    sizeBytes: newFile.bytes.length,
    sha256: hash('sha256', newFile.bytes),
    createdAt: context.now,
  };
  await insertRows(context.db, 'files', [file]);
  await context.services.fileStore.write(getFileKey(file), newFile.bytes);
  return file;
}

export function getStoredFile(context: CompanyContext, fileId: string): Promise<StoredFile> {
  return context.db
    .selectFrom('files')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function readFileBytes(context: CompanyContext, fileId: string): Promise<Buffer> {
  return context.services.fileStore.read(getFileKey({ companyId: context.companyId, id: fileId }));
}
