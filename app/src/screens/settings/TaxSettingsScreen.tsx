import { useTranslation } from 'react-i18next';
import { useTaxForm } from '../../components/company/companyForm';
import { CompanyTaxFields } from '../../components/company/CompanyTaxFields';
import { SettingsEditor } from '../../components/settings/SettingsEditor';
import type { ScreenProps } from '../../navigation/routes';

export function TaxSettingsScreen({ route }: ScreenProps<'TaxSettings'>) {
  const { t } = useTranslation();
  const form = useTaxForm(route.params.company);
  return (
    <SettingsEditor title={t('settings.sections.TaxSettings')} form={form}>
      <CompanyTaxFields control={form.control} />
    </SettingsEditor>
  );
}
