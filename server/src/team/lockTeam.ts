import type { Membership } from '@treuva/domain/contract/team';
import { ApiError, createNotFoundError } from '@treuva/domain/errors/apiError';
import type { Role } from '@treuva/domain/roles';
import { canManageRole } from '@treuva/domain/team/memberRules';
import { lockCompany } from '../company/queries';
import type { WriteContext } from '../context';

interface LockedTeam {
  /** The requesting user's membership as it is now. `context.role` predates the lock. */
  actor: Membership;
  /** Members and invites. */
  team: Membership[];
}

/**
 * Serializes the team changes of one company. The membership rows are locked too, because
 * accepting an invite does not take the company's lock.
 */
export async function lockTeam(context: WriteContext): Promise<LockedTeam> {
  await lockCompany(context);
  const team = await context.db
    .selectFrom('memberships')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('status', '!=', 'removed')
    .forUpdate()
    .execute();
  const actor = team.find(({ userId }) => userId === context.user.id);
  if (!actor) throw new ApiError('not_a_member');
  return { actor, team };
}

export function getTeamEntry(team: Membership[], id: string): Membership {
  const entry = team.find(membership => membership.id === id);
  if (!entry) throw createNotFoundError();
  return entry;
}

export function assertCanManageRole(actor: Membership, role: Role): void {
  if (!canManageRole(actor.role, role)) throw new ApiError('forbidden');
}
