import type { FolderNode } from '../contract/folders';
import { ApiError, createValidationError } from '../errors/apiError';

/** Returns the folder and its ancestors, outermost first. An unknown id gives an empty path. */
export function getFolderPath<Node extends FolderNode>(
  folders: Node[],
  folderId: string | null,
): Node[] {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...getFolderPath(folders, folder.parentId), folder] : [];
}

/** Returns `folderId` and the ids of all folders below it. */
export function getSubtreeIds(folders: FolderNode[], folderId: string): string[] {
  const children = folders.filter(({ parentId }) => parentId === folderId);
  return [folderId, ...children.flatMap(child => getSubtreeIds(folders, child.id))];
}

const MAX_FOLDER_DEPTH = 10;

function getSubtreeHeight(folders: FolderNode[], folderId: string): number {
  const children = folders.filter(({ parentId }) => parentId === folderId);
  return 1 + Math.max(0, ...children.map(child => getSubtreeHeight(folders, child.id)));
}

/** Checks a new, renamed or moved `folder` against the existing `folders`. */
export function assertFolderFits(folders: FolderNode[], folder: FolderNode): void {
  const ancestors = getFolderPath(folders, folder.parentId);
  if (ancestors.some(({ id }) => id === folder.id)) throw new ApiError('folder_inside_itself');
  if (ancestors.length + getSubtreeHeight(folders, folder.id) > MAX_FOLDER_DEPTH) {
    throw new ApiError('folders_too_deep', { maxDepth: MAX_FOLDER_DEPTH });
  }
  const siblings = folders.filter(
    ({ id, parentId }) => parentId === folder.parentId && id !== folder.id,
  );
  if (siblings.some(({ name }) => name.toLowerCase() === folder.name.toLowerCase())) {
    throw createValidationError({ name: 'already_used' });
  }
}

export function formatFolderPath(folders: FolderNode[], folderId: string | null): string {
  return getFolderPath(folders, folderId)
    .map(({ name }) => name)
    .join(' › ');
}
