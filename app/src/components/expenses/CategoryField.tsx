import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, type ControlledFieldProps } from '../form';
import { useCategoryOptions } from './useCategoryName';

/** Its value is an account number. */
export function CategoryField<Values extends FieldValues, Output>(
  props: Omit<ControlledFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('expenses.category')} options={useCategoryOptions()} />;
}
