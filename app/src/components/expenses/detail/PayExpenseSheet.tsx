import { expensePaymentSchema } from '@treuva/domain/contract/expenses';
import { PAYMENT_METHODS, type Expense } from '@treuva/domain/expenses/expense';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useToday } from '../../../hooks/useToday';
import { usePayExpenseMutation } from '../../../services/expenses';
import { showSuccessToast, Text } from '../../common';
import { DateField, FormSheet, SegmentedField, useSchemaForm } from '../../form';

export function PayExpenseSheet({ expense, onClose }: { expense: Expense; onClose: () => void }) {
  const { id, total, supplier } = expense;
  const { t } = useTranslation();
  const today = useToday();
  const [payExpense] = usePayExpenseMutation();
  const form = useSchemaForm(expensePaymentSchema, { date: today, paymentMethod: 'bank' });

  async function savePayment(values: InferType<typeof expensePaymentSchema>) {
    await payExpense({ ...values, id }).unwrap();
    showSuccessToast(t('expenses.pay.done'));
    onClose();
  }

  return (
    <FormSheet
      title={t('expenses.pay.action')}
      form={form}
      submitLabel={t('expenses.pay.confirm')}
      onSubmit={savePayment}
      onClose={onClose}
    >
      <Text color="secondary">{t('expenses.pay.message', { total, supplier })}</Text>
      <SegmentedField
        control={form.control}
        name="paymentMethod"
        label={t('expenses.payment')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`expenses.paymentMethod.${value}`),
        }))}
      />
      <DateField control={form.control} name="date" label={t('common.date')} maxDate={today} />
    </FormSheet>
  );
}
