import { canMoveAccount, listMovableAccounts } from '@treuva/domain/books/corrections';
import { accountMoveSchema } from '@treuva/domain/books/schemas';
import type { JournalEntry } from '@treuva/domain/contract/books';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useMoveEntryAccountMutation } from '../../services/books';
import { showSuccessToast, Text } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';
import { AccountField } from './AccountField';
import { listEffectiveRows } from './effectiveRows';
import { useCorrectionDate } from './useCorrectionDate';

export function MoveAccountSheet({ entry, onClose }: { entry: JournalEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const [moveEntryAccount] = useMoveEntryAccountMutation();
  const correctionDate = useCorrectionDate(entry);
  const movableAccounts = listMovableAccounts(listEffectiveRows(entry));
  const form = useSchemaForm(accountMoveSchema, {
    fromAccount: movableAccounts[0] ?? '',
    toAccount: '',
    reason: '',
  });
  const { control } = form;
  const fromAccount = useWatch({ control, name: 'fromAccount' });

  async function saveMove(values: InferType<typeof accountMoveSchema>) {
    await moveEntryAccount({ ...values, id: entry.id }).unwrap();
    showSuccessToast(t('books.correction.corrected'));
    onClose();
  }

  return (
    <FormSheet
      title={t('books.correction.correct')}
      form={form}
      submitLabel={t('books.correction.post')}
      onSubmit={saveMove}
      onClose={onClose}
    >
      <Text color="secondary">{t('books.correction.moveMessage', { date: correctionDate })}</Text>
      <AccountField
        control={control}
        name="fromAccount"
        label={t('books.correction.fromAccount')}
        isAllowed={account => movableAccounts.includes(account)}
      />
      <AccountField
        control={control}
        name="toAccount"
        label={t('books.correction.toAccount')}
        isAllowed={toAccount => canMoveAccount({ fromAccount, toAccount })}
      />
      <TextField control={control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
