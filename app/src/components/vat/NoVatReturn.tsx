import type { Company } from '@treuva/domain/contract/company';
import type { VatSettingsError } from '@treuva/domain/vat/filing';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState } from '../common';

export function NoVatReturn({ company, reason }: { company: Company; reason: VatSettingsError }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEditSettings = usePermission('settings.write');
  return (
    <EmptyState
      icon={Percent}
      tone="neutral"
      title={t('vat.noReturn')}
      message={t(`errors.${reason}`)}
    >
      {canEditSettings && (
        <Button
          label={t('vat.openSettings')}
          variant="secondary"
          onPress={() => navigation.navigate('TaxSettings', { company })}
        />
      )}
    </EmptyState>
  );
}
