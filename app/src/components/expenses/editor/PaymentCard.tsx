import { formatDate } from '@treuva/domain/dates';
import { PAYMENT_CHOICES } from '@treuva/domain/expenses/expense';
import { getDefaultDueDate } from '@treuva/domain/expenses/values';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../common';
import { DateField, SegmentedField, TextField } from '../../form';
import type { FieldGroupProps } from './useReadingWarnings';

export function PaymentCard({ form: { control }, warnings }: FieldGroupProps) {
  const { t } = useTranslation();
  const [date, paymentMethod] = useWatch({ control, name: ['date', 'paymentMethod'] });
  return (
    <Card>
      <SegmentedField
        control={control}
        name="paymentMethod"
        label={t('expenses.payment')}
        hint={t(`expenses.paymentHint.${paymentMethod}`)}
        options={PAYMENT_CHOICES.map(value => ({
          value,
          label: t(`expenses.paymentMethod.${value}`),
        }))}
      />
      {paymentMethod === 'unpaid' && (
        <>
          <DateField
            control={control}
            name="dueDate"
            label={t('expenses.dueDate')}
            placeholder={formatDate(getDefaultDueDate(date))}
            minDate={date}
            warning={warnings.dueDate}
          />
          <TextField
            control={control}
            name="reference"
            kind="identifier"
            label={t('expenses.editor.reference')}
            warning={warnings.reference}
          />
        </>
      )}
    </Card>
  );
}
