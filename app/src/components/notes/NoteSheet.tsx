import type { Input } from '@treuva/domain/contract/endpoints';
import { noteSchema, type Note, type NoteTarget } from '@treuva/domain/contract/notes';
import { useTranslation } from 'react-i18next';
import { useCreateNoteMutation } from '../../services/notes';
import { FormSheet, SwitchField, TextField, useSchemaForm } from '../form';
import { AttachmentPicker } from './AttachmentPicker';
import { useNoteAttachment } from './useNoteAttachment';

interface NoteSheetProps {
  target: NoteTarget;
  onSaved?: (note: Note) => void;
  onClose: () => void;
}

export function NoteSheet({ target, onSaved, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const [createNote] = useCreateNoteMutation();
  const attachment = useNoteAttachment();
  const form = useSchemaForm(noteSchema, {
    targetType: target.type,
    targetId: target.id,
    text: '',
    isQuestion: false,
  });

  async function saveNote(values: Input<'createNote'>) {
    const note = await createNote({ ...values, fileId: await attachment.uploadFile() }).unwrap();
    onClose();
    onSaved?.(note);
  }

  return (
    <FormSheet
      title={t('notes.newNote')}
      form={form}
      hasOtherInput={attachment.file !== null}
      submitLabel={t('notes.save')}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('notes.text')}
        kind="multiline"
        autoFocus
      />
      <SwitchField
        control={form.control}
        name="isQuestion"
        label={t('notes.isQuestion')}
        hint={t('notes.isQuestionHint')}
      />
      <AttachmentPicker file={attachment.file} onChange={attachment.setFile} />
    </FormSheet>
  );
}
