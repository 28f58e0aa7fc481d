import { useTranslation } from 'react-i18next';
import { useIdentityForm } from '../../components/company/companyForm';
import { CompanyIdentityFields } from '../../components/company/CompanyIdentityFields';
import { SettingsEditor } from '../../components/settings/SettingsEditor';
import type { ScreenProps } from '../../navigation/routes';

export function CompanySettingsScreen({ route }: ScreenProps<'CompanySettings'>) {
  const { t } = useTranslation();
  const form = useIdentityForm(route.params.company);
  return (
    <SettingsEditor title={t('settings.sections.CompanySettings')} form={form}>
      <CompanyIdentityFields control={form.control} />
    </SettingsEditor>
  );
}
