import { lockSchema } from '@treuva/domain/books/schemas';
import type { Input } from '@treuva/domain/contract/endpoints';
import { getLaterDate, getPreviousMonthEnd, type CalendarDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useLockPeriodMutation } from '../../services/books';
import { showSuccessToast, Text } from '../common';
import { DateField, FormSheet, useSchemaForm } from '../form';
import { UnbookedWorkNotice } from './UnbookedWorkNotice';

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
      <UnbookedWorkNotice />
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
