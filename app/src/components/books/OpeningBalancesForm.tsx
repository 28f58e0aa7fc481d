import { ACCOUNTS, applyNormalSign } from '@treuva/domain/books/accounts';
import { isPeriodOpen } from '@treuva/domain/books/journal';
import { acceptsOpeningBalance, type OpeningBalance } from '@treuva/domain/books/openingBalances';
import { openingBalancesSchema } from '@treuva/domain/books/schemas';
import type { OpeningBalances } from '@treuva/domain/contract/books';
import type { CalendarDate } from '@treuva/domain/dates';
import { parseDecimalInput } from '@treuva/domain/decimalInput';
import { sumMoney, toMoney, ZERO, type Money } from '@treuva/domain/money';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetOpeningBalancesMutation } from '../../services/books';
import { Amount, Button, Card, DetailRow, Fill, IconButton, Notice, Row } from '../common';
import { TextField, useSchemaForm } from '../form';
import { AccountField } from './AccountField';
import { EntryDateField } from './EntryDateField';
import { PostingEditor } from './PostingEditor';
import { usePeriodPresets } from './usePeriodPresets';

interface BalanceValues {
  account: string;
  balance: string;
}

interface OpeningBalancesFormProps {
  current: OpeningBalances;
  lockDate: CalendarDate | null;
}

/** The form shows debts and capital as positive amounts, and the API as debit minus credit. */
function convertSign({ account, balance }: OpeningBalance): OpeningBalance {
  return { account, balance: applyNormalSign(account, balance) };
}

function calculateDifference(rows: BalanceValues[]): Money {
  return sumMoney(
    rows.map(({ account, balance }) =>
      applyNormalSign(account, toMoney(parseDecimalInput(balance) ?? ZERO)),
    ),
  );
}

function OpeningNotice({ current, lockDate }: OpeningBalancesFormProps) {
  const { t } = useTranslation();
  if (!current.date) return <Notice message={t('books.opening.message')} />;
  if (isPeriodOpen(lockDate, current.date))
    return <Notice message={t('books.opening.replaceMessage')} />;
  return <Notice tone="attention" message={t('books.opening.lockedMessage')} />;
}

export function OpeningBalancesForm({ current, lockDate }: OpeningBalancesFormProps) {
  const { t } = useTranslation();
  const [setOpeningBalances] = useSetOpeningBalancesMutation();
  const { thisYear } = usePeriodPresets();
  const initialRows: BalanceValues[] = current.date
    ? current.balances.map(convertSign)
    : [{ account: ACCOUNTS.bank, balance: '' }];
  const form = useSchemaForm(openingBalancesSchema, {
    date: current.date ?? thisYear.from,
    balances: initialRows,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'balances' });
  const difference = calculateDifference(useWatch({ control, name: 'balances' }));

  return (
    <PostingEditor
      title={t('books.opening.title')}
      form={form}
      onPost={({ date, balances }) =>
        setOpeningBalances({ date, balances: balances.map(convertSign) }).unwrap()
      }
      footer={
        <DetailRow label={t('books.opening.difference')}>
          <Amount value={difference} />
        </DetailRow>
      }
    >
      <OpeningNotice current={current} lockDate={lockDate} />
      <Card>
        <EntryDateField
          control={control}
          name="date"
          label={t('common.date')}
          lockDate={lockDate}
        />
      </Card>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <AccountField
            control={control}
            name={`balances.${index}.account`}
            label={t('books.account')}
            isAllowed={acceptsOpeningBalance}
          />
          <Row $align="flex-end">
            <Fill>
              <TextField
                control={control}
                name={`balances.${index}.balance`}
                label={t('books.balance')}
                kind="signedDecimal"
                suffix="CHF"
              />
            </Fill>
            <IconButton
              icon={Trash}
              label={t('books.removeRow', { number: index + 1 })}
              color="danger"
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      <Button
        label={t('books.opening.addAccount')}
        variant="secondary"
        icon={Plus}
        onPress={() => append({ account: '', balance: '' }, { shouldFocus: false })}
      />
    </PostingEditor>
  );
}
