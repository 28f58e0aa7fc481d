import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import type { ExpenseForm } from './expenseForm';

/** Makes `value` the default of field `name` while it is defined, unless the user has chosen one. */
export function usePreselection(
  { control, getValues, resetField }: ExpenseForm,
  name: 'account' | 'paymentMethod',
  value: string | undefined,
): void {
  const { dirtyFields } = useFormState({ control });
  const setDefault = useEffectEvent((defaultValue: string) => {
    // Whether a bill is unpaid depends on the bill, not on its supplier.
    const involvesUnpaid = defaultValue === 'unpaid' || getValues(name) === 'unpaid';
    if (!dirtyFields[name] && !involvesUnpaid) resetField(name, { defaultValue });
  });
  useEffect(() => {
    if (!value) return;
    const previousValue = getValues(name);
    setDefault(value);
    // A partly typed name can match another supplier, whose value must not stay.
    return () => setDefault(previousValue);
  }, [name, value, getValues]);
}
