import { HOME_CURRENCY } from '@treuva/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../common';
import { SelectField, TextField } from '../../form';
import type { FieldGroupProps } from './useReadingWarnings';

const FOREIGN_CURRENCIES = ['EUR', 'USD', 'GBP', 'CAD', 'CNY', 'DKK', 'JPY', 'NOK', 'PLN', 'SEK'];

export function DetailsCard({ form: { control }, warnings }: FieldGroupProps) {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const currencies = new Set([HOME_CURRENCY, ...FOREIGN_CURRENCIES, currency]);
  return (
    <Card>
      <TextField control={control} name="description" label={t('expenses.editor.description')} />
      <SelectField
        control={control}
        name="currency"
        label={t('expenses.editor.currency')}
        options={[...currencies].map(value => ({ value, label: value }))}
        hint={currency === HOME_CURRENCY ? undefined : t('expenses.editor.currencyHint')}
        warning={warnings.currency}
      />
    </Card>
  );
}
