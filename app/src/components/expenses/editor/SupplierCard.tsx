import { isFixedAssetAccount } from '@treuva/domain/expenses/categories';
import { useEffect, useEffectEvent } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../common';
import { DateField } from '../../form';
import { CategoryField } from '../CategoryField';
import { SupplierField } from './SupplierField';
import type { FieldGroupProps } from './useReadingWarnings';
import { useRecentSuppliers } from './useRecentSuppliers';

interface SupplierCardProps extends FieldGroupProps {
  /** Selects the supplier's last category, unless the user has chosen one. */
  proposesCategory: boolean;
}

export function SupplierCard({ form, warnings, proposesCategory }: SupplierCardProps) {
  const { control, getValues } = form;
  const { t } = useTranslation();
  const today = useToday();
  const account = useWatch({ control, name: 'account' });
  const { dirtyFields } = useFormState({ control });
  const { lastAccount, completions } = useRecentSuppliers(form);

  const proposeAccount = useEffectEvent((defaultValue: string) => {
    if (proposesCategory && !dirtyFields.account) form.resetField('account', { defaultValue });
  });
  useEffect(() => {
    if (!lastAccount) return;
    const previousAccount = getValues('account');
    proposeAccount(lastAccount);
    // A half-typed name can match another supplier, whose category must not stay.
    return () => proposeAccount(previousAccount);
  }, [lastAccount, getValues]);

  function getCategoryHint() {
    if (isFixedAssetAccount(account)) return t('expenses.editor.assetHint');
    return account === lastAccount ? t('expenses.editor.lastCategory') : undefined;
  }

  return (
    <Card>
      <SupplierField form={form} warnings={warnings} completions={completions} />
      <CategoryField control={control} name="account" hint={getCategoryHint()} />
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        maxDate={today}
        warning={warnings.date}
      />
    </Card>
  );
}
