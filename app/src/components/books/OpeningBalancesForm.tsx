import { ACCOUNTS, applyNormalSign } from '@treuva/domain/books/accounts';
import { getFirstOpenDate } from '@treuva/domain/books/journal';
import type { OpeningBalance } from '@treuva/domain/books/openingBalances';
import { openingBalancesSchema } from '@treuva/domain/books/schemas';
import type { OpeningBalances } from '@treuva/domain/contract/books';
import type { CalendarDate } from '@treuva/domain/dates';
import { parseDecimalInput } from '@treuva/domain/decimalInput';
import { isZero, sumMoney, toMoney, ZERO, type Money } from '@treuva/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetOpeningBalancesMutation } from '../../services/books';
import { Amount, Card, DetailRow, Notice, Text } from '../common';
import { useSchemaForm } from '../form';
import { EntryDateField } from './EntryDateField';
import { OpeningBalanceRows, type OpeningBalanceValues } from './OpeningBalanceRows';
import { PostingEditor } from './PostingEditor';
import { usePeriodPresets } from './usePeriodPresets';

interface OpeningBalancesFormProps {
  current: OpeningBalances;
  lockDate: CalendarDate | null;
}

/** The form shows debts and capital as positive amounts, and the API as debit minus credit. */
function convertSign({ account, balance }: OpeningBalance): OpeningBalance {
  return { account, balance: applyNormalSign(account, balance) };
}

function calculateDifference(rows: OpeningBalanceValues['balances']): Money {
  return sumMoney(
    rows.map(({ account, balance }) =>
      applyNormalSign(account, toMoney(parseDecimalInput(balance) ?? ZERO)),
    ),
  );
}

export function OpeningBalancesForm({ current, lockDate }: OpeningBalancesFormProps) {
  const { t } = useTranslation();
  const [setOpeningBalances] = useSetOpeningBalancesMutation();
  const { thisYear } = usePeriodPresets();
  const initialValues: OpeningBalanceValues = current.date
    ? { date: current.date, balances: current.balances.map(convertSign) }
    : {
        date: getFirstOpenDate(thisYear.from, lockDate),
        balances: [{ account: ACCOUNTS.bank, balance: '' }],
      };
  const form = useSchemaForm(openingBalancesSchema, initialValues);
  const { control } = form;
  const difference = calculateDifference(useWatch({ control, name: 'balances' }));

  return (
    <PostingEditor
      title={t('books.opening.title')}
      form={form}
      requiresChange
      onPost={({ date, balances }) =>
        setOpeningBalances({ date, balances: balances.map(convertSign) }).unwrap()
      }
      footer={
        <DetailRow label={t('books.opening.difference')}>
          <Amount value={difference} />
        </DetailRow>
      }
    >
      <Notice
        message={current.date ? t('books.opening.replaceMessage') : t('books.opening.message')}
      />
      <Card>
        <EntryDateField
          control={control}
          name="date"
          label={t('common.date')}
          hint={t('books.opening.midYearHint')}
          lockDate={lockDate}
        />
      </Card>
      <OpeningBalanceRows control={control} />
      {!isZero(difference) && (
        <Text variant="caption" color="secondary">
          {t('books.opening.differenceHint')}
        </Text>
      )}
    </PostingEditor>
  );
}
