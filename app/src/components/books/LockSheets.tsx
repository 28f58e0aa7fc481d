import { lockSchema, reopenSchema } from '@treuva/domain/books/schemas';
import type { Input } from '@treuva/domain/contract/endpoints';
import {
  addDays,
  getLaterDate,
  getPreviousMonthEnd,
  type CalendarDate,
} from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useLockPeriodMutation, useReopenPeriodMutation } from '../../services/books';
import { showSuccessToast, Text } from '../common';
import { DateField, FormSheet, TextField, useSchemaForm } from '../form';

export function LockPeriodSheet({
  lockDate,
  onClose,
}: {
  lockDate: CalendarDate | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [lockPeriod] = useLockPeriodMutation();
  const monthEnd = getPreviousMonthEnd(today);
  const form = useSchemaForm(lockSchema, {
    lockDate: getLaterDate(monthEnd, lockDate ?? monthEnd),
  });

  async function saveLock(values: Input<'lockPeriod'>) {
    await lockPeriod(values).unwrap();
    showSuccessToast(t('books.lock.locked'));
    onClose();
  }

  return (
    <FormSheet
      title={t('books.lock.title')}
      form={form}
      submitLabel={t('books.lock.submit')}
      onSubmit={saveLock}
      onClose={onClose}
    >
      <Text color="secondary">{t('books.lock.message')}</Text>
      <DateField
        control={form.control}
        name="lockDate"
        label={t('books.lock.date')}
        minDate={lockDate ?? undefined}
        maxDate={today}
      />
    </FormSheet>
  );
}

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
