import type { FolderNode } from '@treuva/domain/contract/folders';
import { toMonth } from '@treuva/domain/dates';
import type { CompanyContext } from '../context';
import { getDeliveryPdf } from '../deliveries/downloads';
import { getFileKey } from '../files/storedFiles';
import { listFolderNodes } from '../folders/queries';
import { createPathAllocator, type AllocatePath } from './archivePaths';
import { readBatches } from './readBatches';
import type { ZipEntry } from './zipWriter';

/** A stored file, or a delivery whose PDF is not rendered yet. */
type FileSource = { path: string } & ({ fileId: string } | { deliveryId: string });

const DOCUMENTS_DIRECTORY = 'documents';

/** Reads in date order, so that only one month's names are in memory. */
async function* listCustomerDocuments(snapshot: CompanyContext): AsyncGenerator<FileSource> {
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
  for await (const rows of readBatches(snapshot, query)) {
    for (const { id, pdfFileId, kind, reminderLevel, number, sortDate } of rows) {
      const stem = [number, kind !== 'invoice' && kind, reminderLevel].filter(Boolean).join(' ');
      const directory = `invoices/${toMonth(sortDate)}`;
      if (directory !== previousDirectory) allocatePath = createPathAllocator();
      previousDirectory = directory;
      const path = allocatePath(directory, `${stem}.pdf`);
      yield pdfFileId ? { path, fileId: pdfFileId } : { path, deliveryId: id };
    }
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

async function* listDocuments(snapshot: CompanyContext): AsyncGenerator<FileSource> {
  const allocatePath = createPathAllocator();
  const folderPaths = allocateFolderPaths(await listFolderNodes(snapshot), allocatePath);
  const query = snapshot.db
    .selectFrom('documents')
    .select(['fileId', 'fileName', 'folderId'])
    .where('companyId', '=', snapshot.companyId)
    .where(eb => eb('origin', '=', 'upload').or('folderId', 'is not', null))
    .orderBy('sequence');
  for await (const rows of readBatches(snapshot, query)) {
    for (const { fileId, fileName, folderId } of rows) {
      const directory = folderPaths.get(folderId) ?? DOCUMENTS_DIRECTORY;
      yield { path: allocatePath(directory, fileName), fileId };
    }
  }
}

/** Logos, item pictures, attachments and whatever else is stored without being a document. */
async function* listOtherFiles(snapshot: CompanyContext): AsyncGenerator<FileSource> {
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
  for await (const rows of readBatches(snapshot, query)) {
    for (const { id, fileName } of rows)
      yield { path: allocatePath('files', fileName), fileId: id };
  }
}

async function readSource(context: CompanyContext, source: FileSource): Promise<Buffer | null> {
  if ('deliveryId' in source) return (await getDeliveryPdf(context, source.deliveryId)).bytes;
  const key = getFileKey({ companyId: context.companyId, id: source.fileId });
  return context.services.fileStore.readIfExists(key);
}

/** `snapshot` lists the files. It is read-only, so a PDF's first rendering is stored via `context`. */
export async function* generateFileEntries(
  snapshot: CompanyContext,
  context: CompanyContext,
): AsyncGenerator<ZipEntry> {
  const missingPaths: string[] = [];
  for (const listSources of [listCustomerDocuments, listDocuments, listOtherFiles]) {
    for await (const source of listSources(snapshot)) {
      const content = await readSource(context, source);
      if (content) yield { path: source.path, content };
      else missingPaths.push(source.path);
    }
  }
  // The file store has no snapshot, so a file deleted during the export is gone.
  if (missingPaths.length > 0) {
    yield { path: 'MISSING-FILES.txt', content: Buffer.from(`${missingPaths.join('\n')}\n`) };
  }
}
