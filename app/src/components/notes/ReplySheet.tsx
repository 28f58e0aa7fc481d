import type { Input } from '@treuva/domain/contract/endpoints';
import { replySchema, type Note } from '@treuva/domain/contract/notes';
import { useTranslation } from 'react-i18next';
import { useReplyToQuestionMutation } from '../../services/notes';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/session';
import { Card, showSuccessToast, Text } from '../common';
import { FormSheet, SwitchField, TextField, useSchemaForm } from '../form';
import { AttachmentPicker } from './AttachmentPicker';
import { useNoteAttachment } from './useNoteAttachment';

export function ReplySheet({ question, onClose }: { question: Note; onClose: () => void }) {
  const { t } = useTranslation();
  const [replyToQuestion] = useReplyToQuestionMutation();
  const attachment = useNoteAttachment();
  const userId = useAppSelector(state => selectProfile(state)?.user.id);
  // A reply to one's own question is usually a follow-up, not its answer.
  const marksAnswered = question.createdBy !== userId;
  const form = useSchemaForm(replySchema, { id: question.id, text: '', marksAnswered });

  async function sendReply(values: Input<'replyToQuestion'>) {
    await replyToQuestion({ ...values, fileId: await attachment.uploadFile() }).unwrap();
    onClose();
    showSuccessToast(t('notes.replySent'));
  }

  return (
    <FormSheet
      title={t('notes.replyTo', { name: question.createdByName })}
      form={form}
      hasOtherInput={attachment.file !== null}
      submitLabel={t('notes.sendReply')}
      onSubmit={sendReply}
      onClose={onClose}
    >
      <Card $tone="neutral">
        <Text color="neutral" numberOfLines={4}>
          {question.text}
        </Text>
      </Card>
      <TextField
        control={form.control}
        name="text"
        label={t('notes.replyText')}
        kind="multiline"
        autoFocus
      />
      <SwitchField control={form.control} name="marksAnswered" label={t('notes.answersQuestion')} />
      <AttachmentPicker file={attachment.file} onChange={attachment.setFile} />
    </FormSheet>
  );
}
