import { findTaxableAccount } from '@treuva/domain/books/manualEntries';
import type { Company } from '@treuva/domain/contract/company';
import { parseDecimalInput } from '@treuva/domain/decimalInput';
import { toMoney } from '@treuva/domain/money';
import { splitGrossAmount } from '@treuva/domain/vatRates';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, Text } from '../common';
import { TextField } from '../form';
import { AccountField } from './AccountField';
import type { ManualEntryValues } from './manualEntryValues';
import { VatRateField } from './VatRateField';

interface ManualRowCardProps<Output> {
  control: Control<ManualEntryValues, unknown, Output>;
  company: Company;
  index: number;
  /** Left out for the only row. */
  onRemove?: () => void;
}

export function ManualRowCard<Output>({
  control,
  company,
  index,
  onRemove,
}: ManualRowCardProps<Output>) {
  const { t } = useTranslation();
  const name = `rows.${index}` as const;
  const [date, debitAccount = '', creditAccount = '', amount = '', vatRate] = useWatch({
    control,
    name: [
      'date',
      `${name}.debitAccount`,
      `${name}.creditAccount`,
      `${name}.amount`,
      `${name}.vatRate`,
    ],
  });
  const canCarryVat =
    findTaxableAccount({ debitAccount, creditAccount }, { company, date }) !== null;
  const gross = parseDecimalInput(amount);
  const vatSplitHint =
    gross && vatRate
      ? t('books.manual.vatSplit', splitGrossAmount(toMoney(gross), vatRate))
      : undefined;
  return (
    <Card>
      {onRemove && (
        <Row $justify="space-between">
          <Text role="heading" variant="heading">
            {t('books.manual.row', { number: index + 1 })}
          </Text>
          <IconButton
            icon={Trash}
            label={t('books.removeRow', { number: index + 1 })}
            color="danger"
            onPress={onRemove}
          />
        </Row>
      )}
      <AccountField control={control} name={`${name}.debitAccount`} label={t('books.debit')} />
      <AccountField control={control} name={`${name}.creditAccount`} label={t('books.credit')} />
      <TextField
        control={control}
        name={`${name}.amount`}
        label={t('common.amount')}
        kind="decimal"
        suffix="CHF"
      />
      {canCarryVat && (
        <VatRateField control={control} name={`${name}.vatRate`} hint={vatSplitHint} />
      )}
    </Card>
  );
}
