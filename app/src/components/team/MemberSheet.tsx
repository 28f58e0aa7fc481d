import type { TeamMember } from '@treuva/domain/contract/team';
import { hasInviteMailFailed } from '@treuva/domain/team/invites';
import { isLastOwner, listMemberActions, type MemberAction } from '@treuva/domain/team/memberRules';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppSelector } from '../../store/hooks';
import { selectMembership } from '../../store/slices/session';
import { ActionRows, Notice, OptionSheet, Row, Sheet, Text, type MenuAction } from '../common';
import { RoleChip } from './RoleChip';
import { useLeaveCompany } from './useLeaveCompany';
import { useMemberCommands } from './useMemberCommands';
import { useRoleOptions } from './useRoleOptions';

interface MemberSheetProps {
  member: TeamMember;
  team: TeamMember[];
  onClose: () => void;
}

export function MemberSheet({ member, team, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const actor = useAppSelector(selectMembership);
  const roleSheet = useDisclosure();
  const roleOptions = useRoleOptions();
  const leaveCompany = useLeaveCompany();
  const { changeRole, removeMember, resendInvite } = useMemberCommands(member, onClose);
  if (!actor) return null;

  const definitions: Record<MemberAction, Omit<MenuAction, 'label'>> = {
    resend: { icon: Send, onPress: resendInvite },
    changeRole: { icon: UserCog, onPress: roleSheet.open },
    makeOwner: { icon: Crown, onPress: () => changeRole('owner') },
    revoke: { icon: MailX, isDestructive: true, onPress: removeMember },
    remove: { icon: UserMinus, isDestructive: true, onPress: removeMember },
    leave: { icon: DoorOpen, isDestructive: true, onPress: leaveCompany },
  };
  const actions = listMemberActions(actor, member, team).map(action => ({
    ...definitions[action],
    label: t(`team.${action}.action`),
    requiresServer: true,
  }));

  return (
    <Sheet title={member.displayName ?? member.email} onClose={onClose}>
      <Row>
        <RoleChip role={member.role} />
      </Row>
      <Text color="secondary">{t(`team.roleDescriptions.${member.role}`)}</Text>
      {hasInviteMailFailed(member) && <Notice tone="danger" message={t('team.mailFailed')} />}
      {member.isExpired && (
        <Notice tone="attention" message={t('team.expiredOn', { expiryDate: member.expiryDate })} />
      )}
      {member.id === actor.id && isLastOwner(member, team) && (
        <Notice message={t('team.lastOwner')} />
      )}
      <ActionRows actions={actions} />
      {roleSheet.isOpen && (
        <OptionSheet
          title={t('team.changeRole.action')}
          options={roleOptions}
          selectedValue={member.role}
          onSelect={role => void changeRole(role)}
          onClose={roleSheet.close}
        />
      )}
    </Sheet>
  );
}
