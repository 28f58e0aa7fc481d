import type { Input } from '@treuva/domain/contract/endpoints';
import { assertRetentionEnded } from '@treuva/domain/documents/retention';
import { sql } from 'kysely';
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

/** The responses kept for repeated requests hold the text of the document and of its notes. */
async function deleteStoredResponses({ db, companyId }: WriteContext, documentId: string) {
  const memberIds = db
    .selectFrom('memberships')
    .select('userId')
    .where('companyId', '=', companyId);
  await db
    .deleteFrom('idempotencyKeys')
    .where('userId', 'in', memberIds)
    // The substring test spares most rows the slower JSON parsing.
    .where(sql`response::text`, 'like', `%${documentId}%`)
    .where(sql<boolean>`${documentId} in (response ->> 'id', response ->> 'targetId')`)
    .execute();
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
  await deleteStoredResponses(context, document.id);
  await recordActivity(context, { type: 'document_deleted', subject: document.fileName });
  await removeFromDictionary(context, document);
}
