import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../components/auth/useSignOut';
import { IconTile, ListRow, RowGroup, Screen, Section } from '../../components/common';
import { useIsVatRegistered } from '../../components/company/useIsVatRegistered';
import { LanguageRow } from '../../components/more/LanguageRow';
import { MenuRow } from '../../components/more/MenuRow';
import { ProfileCard } from '../../components/more/ProfileCard';
import { ExpiredInviteNotices } from '../../components/team/ExpiredInviteNotices';
import { usePermission } from '../../hooks/usePermission';

export function MoreScreen() {
  const { t } = useTranslation();
  const canReadTeam = usePermission('team.read');
  const canExport = usePermission('company.export');
  const isVatRegistered = useIsVatRegistered();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.tabs.More')}>
      <ProfileCard />
      <ExpiredInviteNotices />
      <Section title={t('more.groups.sales')}>
        <RowGroup>
          <MenuRow route="Contacts" />
          <MenuRow route="Items" />
        </RowGroup>
      </Section>
      <Section title={t('more.groups.finance')}>
        <RowGroup>
          <MenuRow route="Books" />
          <MenuRow route="Expenses" />
          <MenuRow route="Bank" />
          {isVatRegistered && <MenuRow route="Vat" />}
        </RowGroup>
      </Section>
      <Section title={t('more.groups.company')}>
        <RowGroup>
          <MenuRow route="Notes" />
          <MenuRow route="Activity" />
          {canReadTeam && <MenuRow route="Team" />}
          <MenuRow route="Settings" />
          {canExport && <MenuRow route="CompanyExport" />}
        </RowGroup>
      </Section>
      <Section title={t('more.groups.account')}>
        <RowGroup>
          <LanguageRow />
          <MenuRow route="NewCompany" />
          <ListRow
            title={t('more.signOut')}
            titleColor="danger"
            leading={<IconTile icon={LogOut} tone="danger" />}
            trailing={null}
            onPress={signOut}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
