import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../components/auth/useSignOut';
import {
  BelowTheFold,
  Button,
  QueryView,
  RowGroup,
  Screen,
  Section,
} from '../../components/common';
import { LanguageRow } from '../../components/more/LanguageRow';
import { LogoCard } from '../../components/settings/LogoCard';
import {
  BankSection,
  CompanySection,
  InvoicingSection,
  TaxSection,
} from '../../components/settings/SettingsSections';
import { useGetCompanyQuery } from '../../services/company';

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useGetCompanyQuery();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={query}>
        {company => (
          <>
            <CompanySection company={company} />
            <Section title={t('settings.logo.title')}>
              <LogoCard logoFileId={company.logoFileId} />
            </Section>
            <BankSection company={company} />
            <BelowTheFold>
              <InvoicingSection company={company} />
              <TaxSection company={company} />
            </BelowTheFold>
          </>
        )}
      </QueryView>
      <BelowTheFold>
        <RowGroup>
          <LanguageRow />
        </RowGroup>
        <Button label={t('more.signOut')} variant="destructiveLink" onPress={signOut} />
      </BelowTheFold>
    </Screen>
  );
}
