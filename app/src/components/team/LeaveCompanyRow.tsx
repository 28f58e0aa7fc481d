import type { Membership } from '@treuva/domain/contract/team';
import { isLastOwner } from '@treuva/domain/team/memberRules';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListMembersQuery } from '../../services/team';
import { IconTile, ListRow } from '../common';
import { useLeaveCompany } from './useLeaveCompany';

export function LeaveCompanyRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const leaveCompany = useLeaveCompany();
  const team = useListMembersQuery().data?.items ?? [];
  const isOnlyOwner = isLastOwner(membership, team);
  const offlineHint = isOnline ? null : t('common.offline.action');
  return (
    <ListRow
      title={t('team.leave.action')}
      subtitle={isOnlyOwner ? t('team.lastOwner') : offlineHint}
      titleColor={isOnlyOwner ? 'secondary' : 'danger'}
      leading={<IconTile icon={DoorOpen} tone={isOnlyOwner ? 'neutral' : 'danger'} />}
      trailing={null}
      disabled={!isOnline}
      onPress={isOnlyOwner ? undefined : leaveCompany}
    />
  );
}
