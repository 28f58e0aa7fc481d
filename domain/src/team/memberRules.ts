import type { Membership } from '../contract/team';
import { hasPermission, ROLES, type Role } from '../roles';

/** Members and open invites together. The whole team fits in one page of a list. */
export const MAX_TEAM_SIZE = 200;

type TeamEntry = Pick<Membership, 'id' | 'role' | 'status'>;

/** True if `actorRole` may grant `role`, and change or remove a member or invite that has it. */
export function canManageRole(actorRole: Role, role: Role): boolean {
  return hasPermission(actorRole, role === 'owner' ? 'team.manageOwners' : 'team.manage');
}

export function listGrantableRoles(actorRole: Role): Role[] {
  return ROLES.filter(role => canManageRole(actorRole, role));
}

function isActiveOwner({ role, status }: TeamEntry): boolean {
  return role === 'owner' && status === 'active';
}

/** An invited Owner does not count, because the invite may never be accepted. */
export function isLastOwner(member: TeamEntry, team: readonly TeamEntry[]): boolean {
  return (
    isActiveOwner(member) && !team.some(other => other.id !== member.id && isActiveOwner(other))
  );
}

export type MemberAction = 'resend' | 'changeRole' | 'makeOwner' | 'revoke' | 'remove' | 'leave';

/** What `actor` may do with `member`, who can be the actor. */
export function listMemberActions(
  actor: TeamEntry,
  member: TeamEntry,
  team: readonly TeamEntry[],
): MemberAction[] {
  const canManage = canManageRole(actor.role, member.role);
  if (isLastOwner(member, team)) return [];
  if (member.id === actor.id) return canManage ? ['changeRole', 'leave'] : ['leave'];
  if (!canManage) return [];
  if (member.status === 'invited') return ['resend', 'changeRole', 'revoke'];
  const canMakeOwner = member.role !== 'owner' && canManageRole(actor.role, 'owner');
  return canMakeOwner ? ['changeRole', 'makeOwner', 'remove'] : ['changeRole', 'remove'];
}
