import type { BankLine } from '@treuva/domain/bank/line';
import { reasonSchema } from '@treuva/domain/books/schemas';
import { useTranslation } from 'react-i18next';
import { Text } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';

interface ReopenSheetProps {
  line: BankLine;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function ReopenSheet({ line, onSubmit, onClose }: ReopenSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet
      title={t('bank.reopen.action')}
      form={form}
      submitLabel={t('bank.reopen.submit')}
      isDestructive
      onSubmit={({ reason }) => onSubmit(reason)}
      onClose={onClose}
    >
      <Text color="secondary">{t('bank.reopen.message', { amount: line.amount })}</Text>
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
