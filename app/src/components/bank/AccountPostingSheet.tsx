import { ACCOUNTS, isControlAccount } from '@treuva/domain/books/accounts';
import { bankPostingSchema } from '@treuva/domain/contract/bank';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useBookBankLineToAccountMutation } from '../../services/bank';
import { AccountField } from '../books/AccountField';
import { VatRateField } from '../books/VatRateField';
import { FormSheet, TextField, useSchemaForm } from '../form';
import { useCanCarryVat } from './useCanCarryVat';
import type { ResolutionSheetProps } from './useLineResolution';

export function AccountPostingSheet({ line, onResolve, onClose }: ResolutionSheetProps) {
  const { t } = useTranslation();
  const [bookLine] = useBookBankLineToAccountMutation();
  const form = useSchemaForm(bankPostingSchema, {
    account: '',
    // Input VAT is claimed only on request. Income needs a choice, because its VAT is owed.
    vatRate: line.direction === 'debit' ? null : undefined,
    note: '',
  });
  const { control } = form;
  const canCarryVat = useCanCarryVat(line, useWatch({ control, name: 'account' }));

  async function submitPosting(values: InferType<typeof bankPostingSchema>) {
    const vatRate = canCarryVat ? values.vatRate : null;
    if (vatRate === undefined) return form.setError('vatRate', { message: 'required' });
    const bookedLine = await bookLine({ ...values, id: line.id, vatRate }).unwrap();
    onClose();
    onResolve(bookedLine);
  }

  return (
    <FormSheet
      title={t('bank.actions.account')}
      form={form}
      submitLabel={t('bank.form.submit', { amount: line.amount })}
      onSubmit={submitPosting}
      onClose={onClose}
    >
      <AccountField
        control={control}
        name="account"
        label={t('bank.form.account')}
        isAllowed={account => account !== ACCOUNTS.bank && !isControlAccount(account)}
      />
      {canCarryVat && <VatRateField control={control} name="vatRate" />}
      <TextField control={control} name="note" label={t('bank.form.text')} />
    </FormSheet>
  );
}
