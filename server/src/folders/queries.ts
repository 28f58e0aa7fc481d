import type { Folder } from '@treuva/domain/contract/folders';
import type { Page, PageInput } from '@treuva/domain/contract/pagination';
import { getFolderPath } from '@treuva/domain/documents/folderTree';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext } from '../context';
import { slicePage } from '../db/pagination';
import { selectDocuments } from '../documents/queries';

const nameCollator = new Intl.Collator('de-CH', { numeric: true });

export function listFolderNodes({ db, companyId }: CompanyContext) {
  return db.selectFrom('folders').selectAll().where('companyId', '=', companyId).execute();
}

function countDocumentsByFolder(context: CompanyContext) {
  return selectDocuments(context)
    .select(({ fn }) => ['folderId', fn.countAll<number>().as('count')])
    .where('folderId', 'is not', null)
    .groupBy('folderId')
    .execute();
}

export async function listAllFolders(context: CompanyContext): Promise<Page<Folder>> {
  const nodes = await listFolderNodes(context);
  const folders = nodes.map(node => ({ ...node, documentCount: 0 }));
  for (const { folderId, count } of await countDocumentsByFolder(context)) {
    for (const folder of getFolderPath(folders, folderId)) folder.documentCount += count;
  }
  folders.sort((first, second) => nameCollator.compare(first.name, second.name));
  return { items: folders, nextCursor: null };
}

export async function listFolders(
  context: CompanyContext,
  input: PageInput,
): Promise<Page<Folder>> {
  return slicePage((await listAllFolders(context)).items, input);
}

export async function getFolder(context: CompanyContext, { id }: { id: string }): Promise<Folder> {
  const { items } = await listAllFolders(context);
  const folder = items.find(item => item.id === id);
  if (!folder) throw createNotFoundError();
  return folder;
}
