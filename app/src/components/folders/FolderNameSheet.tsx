import { folderSchema } from '@treuva/domain/contract/folders';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField, useSchemaForm } from '../form';

interface FolderNameSheetProps {
  title: string;
  initialName?: string;
  /** The sheet closes when the promise resolves. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function FolderNameSheet({
  title,
  initialName = '',
  onSave,
  onClose,
}: FolderNameSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(folderSchema, { name: initialName });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ name }) => onSave(name).then(onClose)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('documents.name')} autoFocus />
    </FormSheet>
  );
}
