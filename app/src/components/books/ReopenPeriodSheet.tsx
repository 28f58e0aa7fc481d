import { reopenSchema } from '@treuva/domain/books/schemas';
import type { Input } from '@treuva/domain/contract/endpoints';
import { addDays, getPreviousMonthEnd, type CalendarDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useReopenPeriodMutation } from '../../services/books';
import { showSuccessToast, Text } from '../common';
import { DateField, FormSheet, TextField, useSchemaForm } from '../form';

export function ReopenPeriodSheet({
  lockDate,
  onClose,
}: {
  lockDate: CalendarDate;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [reopenPeriod] = useReopenPeriodMutation();
  const form = useSchemaForm(reopenSchema, { lockDate: getPreviousMonthEnd(lockDate), reason: '' });

  async function saveReopening(values: Input<'reopenPeriod'>) {
    await reopenPeriod(values).unwrap();
    showSuccessToast(t('books.reopen.reopened'));
    onClose();
  }

  return (
    <FormSheet
      title={t('books.reopen.title')}
      form={form}
      submitLabel={t('books.reopen.submit')}
      onSubmit={saveReopening}
      onClose={onClose}
    >
      <Text color="secondary">{t('books.reopen.message')}</Text>
      <DateField
        control={form.control}
        name="lockDate"
        label={t('books.reopen.date')}
        placeholder={t('books.lock.notLocked')}
        maxDate={addDays(lockDate, -1)}
        isClearable
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
