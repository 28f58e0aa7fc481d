import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryView, Screen, Text } from '../../components/common';
import { InviteSheet } from '../../components/team/InviteSheet';
import { TeamSections } from '../../components/team/TeamSections';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { useListMembersQuery } from '../../services/team';

export function TeamScreen() {
  const { t } = useTranslation();
  const canRead = usePermission('team.read');
  const canManage = usePermission('team.manage');
  const isOnline = useIsOnline();
  const inviteSheet = useDisclosure();
  const query = useListMembersQuery();

  // The user can become a Viewer while this screen is open.
  if (!canRead) {
    return (
      <Screen title={t('team.title')}>
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t('team.roleChanged')}
          message={t('team.hiddenFromViewers')}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" color="secondary" align="center">
          {t('team.offline')}
        </Text>
      )}
      <Button
        label={t('team.invite.title')}
        icon={UserPlus}
        disabled={!isOnline}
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
