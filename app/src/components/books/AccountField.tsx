import { isControlAccount } from '@treuva/domain/books/accounts';
import type { FieldValues } from 'react-hook-form';
import { SelectField, type ControlledFieldProps } from '../form';
import { useAccountOptions } from './useAccountName';

interface AccountFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  /** By default every account but the control accounts 1100, 2000 and 2030 is offered. */
  isAllowed?: (account: string) => boolean;
}

export function AccountField<Values extends FieldValues, Output>({
  isAllowed = account => !isControlAccount(account),
  ...fieldProps
}: AccountFieldProps<Values, Output>) {
  return <SelectField {...fieldProps} options={useAccountOptions(isAllowed)} />;
}
