import path from 'node:path';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { CompanyContext } from '../context';
import { downloadFile } from '../files/transfers';
import type { FileResponse } from '../http/route';
import { getDocument } from './queries';

/** Restores an extension that renaming removed, because receiving apps choose a viewer by it. */
export async function downloadDocument(
  context: CompanyContext,
  input: Input<'downloadDocument'>,
): Promise<FileResponse> {
  const { fileId, fileName } = await getDocument(context, input);
  const file = await downloadFile(context, { id: fileId });
  const extension = path.extname(file.fileName).toLowerCase();
  const hasExtension = fileName.toLowerCase().endsWith(extension);
  return { ...file, fileName: hasExtension ? fileName : fileName + extension };
}
