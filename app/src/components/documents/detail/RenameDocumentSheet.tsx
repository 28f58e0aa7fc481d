import { documentFields } from '@treuva/domain/contract/documents';
import type { Document } from '@treuva/domain/documents/document';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useUpdateDocumentMutation } from '../../../services/documents';
import { FormSheet, TextField, useSchemaForm } from '../../form';

const renameSchema = object({ fileName: documentFields.fileName });

export function RenameDocumentSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(renameSchema, { fileName: document.fileName });
  const [updateDocument] = useUpdateDocumentMutation();

  async function saveName(values: { fileName?: string }) {
    await updateDocument({ id: document.id, ...values }).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={t('documents.rename')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField control={form.control} name="fileName" label={t('documents.name')} autoFocus />
    </FormSheet>
  );
}
