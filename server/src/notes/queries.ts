import type { Input } from '@treuva/domain/contract/endpoints';
import type { Note } from '@treuva/domain/contract/notes';
import type { Page } from '@treuva/domain/contract/pagination';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import { sequenceSchema } from '@treuva/domain/schemas/primitives';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';
import { countRows } from '../db/queries';
import { getTargetRow } from './targets';

const NEWEST_FIRST = {
  direction: 'desc',
  keys: [{ column: 'notes.sequence', property: 'sequence', schema: sequenceSchema }],
} as const;

const CONDITIONS_BY_STATUS = {
  open: sql<boolean>`notes.is_question and notes.answered_at is null`,
  answered: sql<boolean>`notes.answered_at is not null`,
};

const TARGET_NAME = sql<string | null>`coalesce(
  (select number from invoices where (id, company_id) = (notes.invoice_id, notes.company_id)),
  (select file_name from documents where (id, company_id) = (notes.document_id, notes.company_id)),
  (select name from contacts where (id, company_id) = (notes.contact_id, notes.company_id)),
  (select entry_no::text from journal_rows where (id, company_id) = (notes.journal_row_id, notes.company_id))
)`;

function selectMessages({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.createdBy')
    .leftJoin('files', join =>
      join.onRef('files.id', '=', 'notes.fileId').on('files.companyId', '=', companyId),
    )
    .select([
      'notes.id',
      'notes.text',
      'notes.fileId',
      'files.fileName',
      'notes.createdBy',
      'users.displayName as createdByName',
      'notes.createdAt',
    ])
    .where('notes.companyId', '=', companyId);
}

function selectNotes(context: CompanyContext) {
  return selectMessages(context)
    .select(['sequence', 'targetType', 'targetId', 'isQuestion', 'answeredAt'])
    .select(TARGET_NAME.as('targetName'))
    .where('questionId', 'is', null);
}

function listReplies(context: CompanyContext, questionIds: string[]) {
  return selectMessages(context)
    .select('questionId')
    .where('questionId', '=', sql<string>`any(${questionIds})`)
    .orderBy('sequence')
    .execute();
}

export async function getNote(context: CompanyContext, id: string): Promise<Note> {
  const note = await selectNotes(context)
    .where('notes.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...note, replies: await listReplies(context, [id]) };
}

export async function listNotes(
  context: CompanyContext,
  { targetType, targetId, status, ...pageInput }: Input<'listNotes'>,
): Promise<Page<Note>> {
  if (targetType && targetId) await getTargetRow(context, { type: targetType, id: targetId });

  let query = selectNotes(context);
  if (targetType) query = query.where('targetType', '=', targetType);
  if (targetId) query = query.where('targetId', '=', targetId);
  if (status) query = query.where(CONDITIONS_BY_STATUS[status]);

  const { items, nextCursor } = await fetchPage(query, NEWEST_FIRST, pageInput);
  const replies = await listReplies(
    context,
    items.map(note => note.id),
  );
  return {
    items: items.map(note => ({
      ...note,
      replies: replies.filter(reply => reply.questionId === note.id),
    })),
    nextCursor,
  };
}

export function countOpenQuestions({ db, companyId }: CompanyContext): Promise<number> {
  return countRows(
    db.selectFrom('notes').where('companyId', '=', companyId).where(CONDITIONS_BY_STATUS.open),
  );
}
