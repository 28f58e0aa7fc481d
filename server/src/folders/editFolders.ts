import type { Input } from '@treuva/domain/contract/endpoints';
import { MAX_FOLDERS, type Folder } from '@treuva/domain/contract/folders';
import { assertFolderFits } from '@treuva/domain/documents/folderTree';
import { ApiError } from '@treuva/domain/errors/apiError';
import { lockCompany } from '../company/queries';
import type { WriteContext } from '../context';
import { getFolder, listFolderNodes } from './queries';

/** Serializes changes to the tree, so that two concurrent moves cannot form a cycle. */
async function lockFolderTree(context: WriteContext) {
  await lockCompany(context);
  return listFolderNodes(context);
}

export async function createFolder(
  context: WriteContext,
  { name, parentId = null }: Input<'createFolder'>,
): Promise<Folder> {
  const folders = await lockFolderTree(context);
  if (folders.length >= MAX_FOLDERS) {
    throw new ApiError('too_many_folders', { maxFolders: MAX_FOLDERS });
  }
  const folder = { id: crypto.randomUUID(), companyId: context.companyId, name, parentId };
  assertFolderFits(folders, folder);
  await context.db.insertInto('folders').values(folder).execute();
  return { ...folder, documentCount: 0 };
}

export async function updateFolder(
  context: WriteContext,
  input: Input<'updateFolder'>,
): Promise<Folder> {
  const folders = await lockFolderTree(context);
  const folder = { ...(await getFolder(context, input)), ...input };
  assertFolderFits(folders, folder);
  await context.db
    .updateTable('folders')
    .set({ name: folder.name, parentId: folder.parentId })
    .where('companyId', '=', context.companyId)
    .where('id', '=', folder.id)
    .execute();
  return folder;
}

export async function deleteFolder(
  context: WriteContext,
  { id }: Input<'deleteFolder'>,
): Promise<void> {
  const folders = await lockFolderTree(context);
  const { documentCount } = await getFolder(context, { id });
  if (documentCount > 0 || folders.some(({ parentId }) => parentId === id)) {
    throw new ApiError('folder_not_empty');
  }
  await context.db
    .deleteFrom('folders')
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}
