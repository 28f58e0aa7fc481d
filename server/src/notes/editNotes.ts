import type { Input } from '@treuva/domain/contract/endpoints';
import type { Note } from '@treuva/domain/contract/notes';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { WriteContext } from '../context';
import { getNote } from './queries';
import { getTargetRow } from './targets';

async function insertNote(
  context: WriteContext,
  { isQuestion = false, ...values }: Input<'createNote'> & { questionId?: string },
): Promise<string> {
  const targetRow = await getTargetRow(context, { type: values.targetType, id: values.targetId });
  const id = crypto.randomUUID();
  await context.db
    .insertInto('notes')
    .values({
      ...values,
      id,
      companyId: context.companyId,
      journalRowId: values.targetType === 'posting' ? targetRow.id : null,
      isQuestion,
      createdBy: context.user.id,
      createdAt: context.now,
    })
    .execute();
  return id;
}

async function getQuestion(context: WriteContext, id: string): Promise<Note> {
  const note = await getNote(context, id);
  if (!note.isQuestion) throw new ApiError('not_a_question');
  return note;
}

export async function createNote(context: WriteContext, input: Input<'createNote'>): Promise<Note> {
  return getNote(context, await insertNote(context, input));
}

export async function updateQuestion(
  context: WriteContext,
  { id, isAnswered }: Input<'updateQuestion'>,
): Promise<Note> {
  const question = await getQuestion(context, id);
  const answeredAt = isAnswered ? (question.answeredAt ?? context.now) : null;
  await context.db
    .updateTable('notes')
    .set({ answeredAt })
    .where(eb => eb.and({ id, companyId: context.companyId }))
    .execute();
  return { ...question, answeredAt };
}

export async function replyToQuestion(
  context: WriteContext,
  { id, marksAnswered, ...message }: Input<'replyToQuestion'>,
): Promise<Note> {
  const { targetType, targetId } = await getQuestion(context, id);
  await insertNote(context, { ...message, targetType, targetId, questionId: id });
  return marksAnswered ? updateQuestion(context, { id, isAnswered: true }) : getNote(context, id);
}
