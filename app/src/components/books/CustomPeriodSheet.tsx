import type { DateRange } from '@treuva/domain/dates';
import { dateRangeFields } from '@treuva/domain/schemas/primitives';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DateField, FormSheet, useSchemaForm } from '../form';

interface CustomPeriodSheetProps {
  initialPeriod: DateRange;
  onSelect: (period: DateRange) => void;
  onClose: () => void;
}

const periodSchema = object({
  from: dateRangeFields.from.required('required'),
  to: dateRangeFields.to.required('required'),
});

export function CustomPeriodSheet({ initialPeriod, onSelect, onClose }: CustomPeriodSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(periodSchema, initialPeriod);

  function selectPeriod(period: DateRange) {
    onClose();
    onSelect(period);
  }

  return (
    <FormSheet
      title={t('books.period.custom')}
      form={form}
      submitLabel={t('books.period.apply')}
      worksOffline
      onSubmit={selectPeriod}
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label={t('books.period.from')} />
      <DateField control={form.control} name="to" label={t('books.period.to')} />
    </FormSheet>
  );
}
