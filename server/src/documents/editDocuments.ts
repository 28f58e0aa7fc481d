import type { Input } from '@treuva/domain/contract/endpoints';
import type { Document } from '@treuva/domain/documents/document';
import { deduplicateTags } from '@treuva/domain/documents/tags';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { WriteContext } from '../context';
import { getStoredFile } from '../files/storedFiles';
import { getDocument, lockDocument, updateDocumentRow } from './queries';
import { enqueueReading } from './readingJob';
import { addToIndex, updateIndex } from './search/searchIndex';

const LINK_PROPERTIES = ['linkedContactId', 'linkedInvoiceId'] as const;

export async function createDocument(
  context: WriteContext,
  input: Input<'createDocument'>,
): Promise<Document> {
  const file = await getStoredFile(context, input.fileId);
  const document = await context.db
    .insertInto('documents')
    .values({
      ...input,
      id: crypto.randomUUID(),
      companyId: context.companyId,
      origin: 'upload',
      fileName: input.fileName ?? file.fileName,
      tags: deduplicateTags(input.tags ?? []),
      ocrStatus: 'pending',
      uploadedBy: context.user.id,
      uploadedAt: context.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueReading(context, document.id);
  await addToIndex(context, document);
  return getDocument(context, document);
}

export async function updateDocument(
  context: WriteContext,
  { id, ...changes }: Input<'updateDocument'>,
): Promise<Document> {
  const previous = await lockDocument(context, id);
  const changesLinks = LINK_PROPERTIES.some(
    property => changes[property] !== undefined && changes[property] !== previous[property],
  );
  if (previous.origin === 'issued' && changesLinks) throw new ApiError('issued_document_linked');

  const current = await updateDocumentRow(context, id)
    .set({ ...changes, tags: deduplicateTags(changes.tags ?? previous.tags) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await updateIndex(context, previous, current);
  return getDocument(context, { id });
}

/** Does nothing while a reading is pending, or for an issued PDF, whose text is already exact. */
export async function retryDocumentReading(
  context: WriteContext,
  { id }: Input<'retryDocumentReading'>,
): Promise<Document> {
  const { origin, ocrStatus } = await lockDocument(context, id);
  if (origin === 'upload' && ocrStatus !== 'pending') {
    await updateDocumentRow(context, id).set({ ocrStatus: 'pending', ocrError: null }).execute();
    await enqueueReading(context, id);
  }
  return getDocument(context, { id });
}
