import { addDays, type CalendarDate } from '@treuva/domain/dates';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, type ControlledFieldProps } from '../form';

/** A date in the open period. */
export function EntryDateField<Values extends FieldValues, Output>({
  lockDate,
  ...fieldProps
}: ControlledFieldProps<Values, Output> & { lockDate: CalendarDate | null }) {
  const { t } = useTranslation();
  if (!lockDate) return <DateField {...fieldProps} />;
  return (
    <DateField
      {...fieldProps}
      minDate={addDays(lockDate, 1)}
      hint={t('books.lock.dateHint', { lockDate })}
    />
  );
}
