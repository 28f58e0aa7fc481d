import type { TeamMember } from '@treuva/domain/contract/team';
import type { Role } from '@treuva/domain/roles';
import { useTranslation } from 'react-i18next';
import {
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useResendInviteMutation,
} from '../../services/team';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { showSuccessToast, useConfirm } from '../common';
import { useIsOwnMembership } from './useIsOwnMembership';

/** The caller must stay mounted until `onDone`, because it hosts the confirmation sheets. */
export function useMemberCommands(member: TeamMember, onDone: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOwn = useIsOwnMembership(member);
  const [requestRoleChange] = useChangeRoleMutation();
  const [requestRemoval] = useRemoveMemberMutation();
  const [requestResend] = useResendInviteMutation();
  const { id, email } = member;
  const name = member.displayName ?? email;

  function confirmCommand(command: 'makeOwner' | 'changeOwnRole' | 'remove' | 'revoke') {
    return confirm({
      title: t(`team.${command}.title`),
      message: t(`team.${command}.message`, { name }),
      confirmLabel: t(`team.${command}.action`),
      isDestructive: command !== 'makeOwner',
    });
  }

  function reportSuccess(message: string) {
    onDone();
    showSuccessToast(message);
  }

  async function changeRole(role: Role) {
    if (role === member.role) return;
    if (role === 'owner' && !(await confirmCommand('makeOwner'))) return;
    if (isOwn && !(await confirmCommand('changeOwnRole'))) return;
    const { error } = await requestRoleChange({ id, role });
    if (error) return;
    reportSuccess(t('team.roleChanged'));
    if (isOwn) await dispatch(refreshProfile());
  }

  async function removeMember() {
    const command = member.status === 'invited' ? 'revoke' : 'remove';
    if (!(await confirmCommand(command))) return;
    const { error } = await requestRemoval({ id });
    if (!error) reportSuccess(t(`team.${command}.done`));
  }

  async function resendInvite() {
    const { error } = await requestResend({ id });
    if (!error) reportSuccess(t('team.invite.sent', { email }));
  }

  return { changeRole, removeMember, resendInvite };
}
