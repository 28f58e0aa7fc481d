import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, VAT_RATE_OPTIONS, type ControlledFieldProps } from '../form';

/** The VAT rate that a gross amount includes, or null for none. */
export function VatRateField<Values extends FieldValues, Output>(
  props: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name' | 'hint'>,
) {
  const { t } = useTranslation();
  const options = [...VAT_RATE_OPTIONS, { value: null, label: t('books.manual.noVat') }];
  return (
    <SelectField
      {...props}
      label={t('common.vatRate')}
      hint={props.hint ?? t('books.manual.vatHint')}
      options={options}
    />
  );
}
