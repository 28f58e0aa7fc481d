import { transferSchema } from '@treuva/domain/contract/payments';
import type { Money } from '@treuva/domain/money';
import type { Transfer } from '@treuva/domain/payments/payments';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useLockDate } from '../books/useLockDate';
import { DateField, FormSheet, TextField, useSchemaForm } from '../form';

interface TransferSheetProps {
  /** Also the label of the submit button. */
  title: string;
  defaultAmount: Money;
  amountHint: string;
  onSubmit: (transfer: Transfer) => Promise<void>;
  onClose: () => void;
}

/** The form for money that has entered or left the bank account. */
export function TransferSheet({ defaultAmount, amountHint, ...sheetProps }: TransferSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const lockDate = useLockDate();
  const form = useSchemaForm(transferSchema, { amount: defaultAmount, date: today, note: '' });
  const { control } = form;
  return (
    <FormSheet {...sheetProps} form={form} submitLabel={sheetProps.title}>
      <TextField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={amountHint}
        kind="decimal"
        suffix="CHF"
      />
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        hint={lockDate ? t('books.lock.lockedUntil', { lockDate }) : undefined}
        maxDate={today}
      />
      <TextField control={control} name="note" label={t('payments.note')} />
    </FormSheet>
  );
}
