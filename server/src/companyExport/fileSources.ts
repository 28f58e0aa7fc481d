import type { FolderNode } from '@treuva/domain/contract/folders';
import { toMonth } from '@treuva/domain/dates';
import type { CompanyContext } from '../context';
import { listFolderNodes } from '../folders/queries';
import { createPathAllocator, type AllocatePath } from './archivePaths';
import { readBatches } from './readBatches';

/** A stored file, or a delivery whose PDF is not rendered yet. */
export type FileSource = { path: string } & ({ fileId: string } | { deliveryId: string });

/** The files of a batch are open at the same time. */
const BATCH_SIZE = 25;
const DOCUMENTS_DIRECTORY = 'documents';

/** Reads in date order, so that only one month's names are in memory. */
async function* listCustomerDocuments(snapshot: CompanyContext): AsyncGenerator<FileSource[]> {
  const query = snapshot.db
    .selectFrom('deliveries')
    .innerJoin('invoices', 'invoices.id', 'deliveries.invoiceId')
    .select(['deliveries.id', 'deliveries.pdfFileId', 'kind', 'deliveries.reminderLevel'])
    .select(['number', 'sortDate'])
    .where('deliveries.companyId', '=', snapshot.companyId)
    .where('invoices.companyId', '=', snapshot.companyId)
    .orderBy('sortDate')
    .orderBy('deliveries.sequence');
  let allocatePath = createPathAllocator();
  let previousDirectory: string | undefined;
  for await (const rows of readBatches(snapshot, query, BATCH_SIZE)) {
    yield rows.map(({ id, pdfFileId, kind, reminderLevel, number, sortDate }) => {
      const stem = [number, kind !== 'invoice' && kind, reminderLevel].filter(Boolean).join(' ');
      const directory = `invoices/${toMonth(sortDate)}`;
      if (directory !== previousDirectory) allocatePath = createPathAllocator();
      previousDirectory = directory;
      const path = allocatePath(directory, `${stem}.pdf`);
      return pdfFileId ? { path, fileId: pdfFileId } : { path, deliveryId: id };
    });
  }
}

function allocateFolderPaths(folders: FolderNode[], allocatePath: AllocatePath) {
  const pathsById = new Map<string | null, string>([[null, DOCUMENTS_DIRECTORY]]);
  // Iterating a Map also visits the entries added meanwhile, which walks the tree breadth-first.
  for (const [parentId, parentPath] of pathsById) {
    for (const { id, name } of folders.filter(folder => folder.parentId === parentId)) {
      pathsById.set(id, allocatePath(parentPath, name));
    }
  }
  return pathsById;
}

async function* listDocuments(snapshot: CompanyContext): AsyncGenerator<FileSource[]> {
  const allocatePath = createPathAllocator();
  const folderPaths = allocateFolderPaths(await listFolderNodes(snapshot), allocatePath);
  const query = snapshot.db
    .selectFrom('documents')
    .select(['fileId', 'fileName', 'folderId'])
    .where('companyId', '=', snapshot.companyId)
    .where(eb => eb('origin', '=', 'upload').or('folderId', 'is not', null))
    .orderBy('sequence');
  for await (const rows of readBatches(snapshot, query, BATCH_SIZE)) {
    yield rows.map(({ fileId, fileName, folderId }) => {
      const directory = folderPaths.get(folderId) ?? DOCUMENTS_DIRECTORY;
      return { path: allocatePath(directory, fileName), fileId };
    });
  }
}

/** Logos, item pictures, attachments and whatever else is stored without being a document. */
async function* listOtherFiles(snapshot: CompanyContext): AsyncGenerator<FileSource[]> {
  const { db, companyId } = snapshot;
  const allocatePath = createPathAllocator();
  const query = db
    .selectFrom('files')
    .leftJoin('documents', join =>
      join.onRef('documents.fileId', '=', 'files.id').on('documents.companyId', '=', companyId),
    )
    .select(['files.id', 'files.fileName'])
    .where('files.companyId', '=', companyId)
    .where('documents.fileId', 'is', null)
    .orderBy('files.createdAt');
  for await (const rows of readBatches(snapshot, query, BATCH_SIZE)) {
    yield rows.map(({ id, fileName }) => ({ path: allocatePath('files', fileName), fileId: id }));
  }
}

/** Yields every file of the company with its path in the archive, in batches. */
export async function* listFileSources(snapshot: CompanyContext): AsyncGenerator<FileSource[]> {
  yield* listCustomerDocuments(snapshot);
  yield* listDocuments(snapshot);
  yield* listOtherFiles(snapshot);
}
