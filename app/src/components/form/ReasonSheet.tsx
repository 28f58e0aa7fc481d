import { reasonSchema } from '@treuva/domain/books/schemas';
import { useTranslation } from 'react-i18next';
import { Text } from '../common';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useSchemaForm } from './useSchemaForm';

interface ReasonSheetProps {
  title: string;
  /** Says what will be reversed. */
  message: string;
  hint?: string;
  /** `title` by default. */
  submitLabel?: string;
  /** It must close the sheet when it succeeds. */
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Confirms a reversal and asks for the reason that the journal records. */
export function ReasonSheet({
  title,
  message,
  hint,
  submitLabel = title,
  onSubmit,
  onClose,
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={submitLabel}
      isDestructive
      onSubmit={({ reason }) => onSubmit(reason)}
      onClose={onClose}
    >
      <Text color="secondary">{message}</Text>
      <TextField control={form.control} name="reason" label={t('common.reason')} hint={hint} />
    </FormSheet>
  );
}
