import { hasValidUidCheckDigit, parseUid } from '@treuva/domain/swiss/uid';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ControlledFieldProps } from './Field';
import { TextField } from './TextField';

/** A UID or VAT number. A wrong check digit warns but does not block saving. */
export function UidField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const uid = parseUid(String(useWatch({ control: props.control, name: props.name }) ?? ''));
  const warning = uid && !hasValidUidCheckDigit(uid) ? t('common.uidCheckDigitWarning') : undefined;
  return <TextField kind="identifier" placeholder="CHE-000.000.000" warning={warning} {...props} />;
}
