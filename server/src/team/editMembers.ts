import type { ActivityType } from '@treuva/domain/activity';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Membership, TeamMember } from '@treuva/domain/contract/team';
import { ApiError } from '@treuva/domain/errors/apiError';
import { isLastOwner } from '@treuva/domain/team/memberRules';
import { recordActivity } from '../activity/recordActivity';
import type { WriteContext } from '../context';
import { assertCanManageRole, getTeamEntry, lockTeam } from './lockTeam';
import { getMember } from './queries';

function assertNotLastOwner(member: Membership, team: Membership[]): void {
  if (isLastOwner(member, team)) throw new ApiError('last_owner');
}

async function updateMembership(
  { db, companyId }: WriteContext,
  id: string,
  changes: Partial<Pick<Membership, 'role' | 'status'>>,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set(changes)
    .where(eb => eb.and({ id, companyId }))
    .execute();
}

export async function changeRole(
  context: WriteContext,
  { id, role }: Input<'changeRole'>,
): Promise<TeamMember> {
  const { actor, team } = await lockTeam(context);
  const member = getTeamEntry(team, id);
  assertCanManageRole(actor, member.role);
  assertCanManageRole(actor, role);

  if (role !== member.role) {
    assertNotLastOwner(member, team);
    await updateMembership(context, id, { role });
    await recordActivity(context, {
      type: 'role_changed',
      subject: member.email,
      role,
      previousRole: member.role,
    });
  }
  return getMember(context, id);
}

function getRemovalType(context: WriteContext, member: Membership): ActivityType {
  if (member.status === 'invited') return 'invite_revoked';
  return member.userId === context.user.id ? 'member_left' : 'member_removed';
}

async function endMembership(
  context: WriteContext,
  member: Membership,
  team: Membership[],
): Promise<void> {
  assertNotLastOwner(member, team);
  await updateMembership(context, member.id, { status: 'removed' });
  await recordActivity(context, { type: getRemovalType(context, member), subject: member.email });
}

export async function removeMember(
  context: WriteContext,
  { id }: Input<'removeMember'>,
): Promise<TeamMember> {
  const { actor, team } = await lockTeam(context);
  const member = getTeamEntry(team, id);
  assertCanManageRole(actor, member.role);
  await endMembership(context, member, team);
  return getMember(context, id);
}

export async function leaveCompany(context: WriteContext): Promise<void> {
  const { actor, team } = await lockTeam(context);
  await endMembership(context, actor, team);
}
