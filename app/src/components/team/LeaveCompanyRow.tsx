import type { Membership } from '@treuva/domain/contract/team';
import { isLastOwner } from '@treuva/domain/team/memberRules';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../services/team';
import { IconTile, ListRow } from '../common';
import { useLeaveCompany } from './useLeaveCompany';

export function LeaveCompanyRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const leaveCompany = useLeaveCompany();
  const team = useListMembersQuery().data?.items ?? [];
  const isOnlyOwner = isLastOwner(membership, team);
  return (
    <ListRow
      title={t('team.leave.action')}
      subtitle={isOnlyOwner ? t('team.lastOwner') : null}
      titleColor={isOnlyOwner ? 'secondary' : 'danger'}
      leading={<IconTile icon={DoorOpen} tone={isOnlyOwner ? 'neutral' : 'danger'} />}
      trailing={null}
      requiresServer={!isOnlyOwner}
      onPress={isOnlyOwner ? undefined : leaveCompany}
    />
  );
}
