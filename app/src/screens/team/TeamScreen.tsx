import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, OfflineHint, QueryView, Screen } from '../../components/common';
import { InviteSheet } from '../../components/team/InviteSheet';
import { TeamSections } from '../../components/team/TeamSections';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useListMembersQuery } from '../../services/team';

export function TeamScreen() {
  const { t } = useTranslation();
  const canRead = usePermission('team.read');
  const canManage = usePermission('team.manage');
  const inviteSheet = useDisclosure();
  const query = useListMembersQuery();

  // The user can become a Viewer while this screen is open.
  if (!canRead) {
    return (
      <Screen title={t('team.title')}>
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t('team.hiddenFromViewers.title')}
          message={t('team.hiddenFromViewers.message')}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <OfflineHint message={t('team.offline')} />
      <Button
        label={t('team.invite.title')}
        icon={UserPlus}
        requiresServer
        onPress={inviteSheet.open}
      />
    </>
  );
  return (
    <Screen title={t('team.title')} footer={canManage && footer}>
      <QueryView query={query}>{({ items }) => <TeamSections team={items} />}</QueryView>
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
    </Screen>
  );
}
