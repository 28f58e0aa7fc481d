import type { Folder } from '@treuva/domain/contract/folders';
import { getFolderPath } from '@treuva/domain/documents/folderTree';

export function formatFolderPath(folders: Folder[], folderId: string | null): string {
  return getFolderPath(folders, folderId)
    .map(({ name }) => name)
    .join(' › ');
}
