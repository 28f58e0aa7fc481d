import type { Input } from '@treuva/domain/contract/endpoints';
import { assertRetentionEnded } from '@treuva/domain/documents/retention';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { deleteFileIfUnused } from '../files/deleteFiles';
import { getDocument, lockDocument } from './queries';
import { removeFromDictionary } from './search/searchIndex';

async function listNoteFileIds({ db, companyId }: WriteContext, documentId: string) {
  const notes = await db
    .selectFrom('notes')
    .select('fileId')
    .where('companyId', '=', companyId)
    .where('targetId', '=', documentId)
    .execute();
  return notes.flatMap(({ fileId }) => fileId ?? []);
}

/** The deletion cascades to the document's notes and search entry. */
export async function deleteDocument(
  context: WriteContext,
  { id }: Input<'deleteDocument'>,
): Promise<void> {
  const document = await lockDocument(context, id);
  const { retainedUntil } = await getDocument(context, { id });
  assertRetentionEnded(retainedUntil, context.today);

  const fileIds = [document.fileId, ...(await listNoteFileIds(context, id))];
  await context.db
    .deleteFrom('documents')
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
  for (const fileId of fileIds) await deleteFileIfUnused(context, fileId);
  await recordActivity(context, { type: 'document_deleted', subject: document.fileName });
  await removeFromDictionary(context, document);
}
