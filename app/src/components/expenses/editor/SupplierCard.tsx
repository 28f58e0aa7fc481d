import { isFixedAssetAccount } from '@treuva/domain/expenses/categories';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../common';
import { DateField } from '../../form';
import { CategoryField } from '../CategoryField';
import { SupplierField } from './SupplierField';
import { usePreselection } from './usePreselection';
import type { FieldGroupProps } from './useReadingWarnings';
import { useRecentSuppliers } from './useRecentSuppliers';

interface SupplierCardProps extends FieldGroupProps {
  /** Selects the supplier's last category and payment method. */
  preselectsLastValues: boolean;
}

export function SupplierCard({ form, warnings, preselectsLastValues }: SupplierCardProps) {
  const { control } = form;
  const { t } = useTranslation();
  const today = useToday();
  const account = useWatch({ control, name: 'account' });
  const { knownSupplier, completions } = useRecentSuppliers(form);
  const lastValues = preselectsLastValues ? knownSupplier : undefined;
  usePreselection(form, 'account', lastValues?.account);
  usePreselection(form, 'paymentMethod', lastValues?.paymentMethod);

  function getCategoryHint() {
    if (isFixedAssetAccount(account)) return t('expenses.editor.assetHint');
    return account === knownSupplier?.account ? t('expenses.editor.lastCategory') : undefined;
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
