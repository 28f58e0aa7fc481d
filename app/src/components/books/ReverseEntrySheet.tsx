import { reasonSchema } from '@treuva/domain/books/schemas';
import type { CalendarDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useReverseManualEntryMutation } from '../../services/books';
import { showSuccessToast, Text } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';

interface ReverseEntrySheetProps {
  entryId: string;
  correctionDate: CalendarDate;
  onClose: () => void;
}

export function ReverseEntrySheet({ entryId, correctionDate, onClose }: ReverseEntrySheetProps) {
  const { t } = useTranslation();
  const [reverseManualEntry] = useReverseManualEntryMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });

  async function saveReversal({ reason }: { reason: string }) {
    await reverseManualEntry({ id: entryId, reason }).unwrap();
    showSuccessToast(t('books.correction.reversed'));
    onClose();
  }

  return (
    <FormSheet
      title={t('books.correction.reverse')}
      form={form}
      submitLabel={t('books.correction.postReversal')}
      isDestructive
      onSubmit={saveReversal}
      onClose={onClose}
    >
      <Text color="secondary">
        {t('books.correction.reverseMessage', { date: correctionDate })}
      </Text>
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
