import type { Input } from '@treuva/domain/contract/endpoints';
import type { TeamMember } from '@treuva/domain/contract/team';
import { ApiError } from '@treuva/domain/errors/apiError';
import { MAX_TEAM_SIZE } from '@treuva/domain/team/memberRules';
import { recordActivity } from '../activity/recordActivity';
import { getCompany } from '../company/queries';
import type { WriteContext } from '../context';
import { createInviteMail } from './inviteMail';
import { assertCanManageRole, getTeamEntry, lockTeam } from './lockTeam';
import { getMember } from './queries';
import { queueTeamMail } from './teamMailJob';

/** An address has one row per company, so an earlier invite or a removed membership is reused. */
async function sendInvite(
  context: WriteContext,
  { email, role }: Input<'inviteMember'>,
): Promise<TeamMember> {
  const { db, companyId, user, now } = context;
  await context.services.rateLimiter.consume('invitesPerUser', user.id);

  const columns = {
    role,
    status: 'invited',
    userId: null,
    invitedAt: now,
    acceptedAt: null,
    mailFailedAt: null,
  } as const;
  const invite = await db
    .insertInto('memberships')
    .values({ id: crypto.randomUUID(), companyId, email, ...columns })
    .onConflict(conflict => conflict.columns(['email', 'companyId']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  const { legalName } = await getCompany(context);
  await queueTeamMail(db, createInviteMail(invite, user, legalName), {
    id: invite.id,
    invitedAt: now,
  });
  return getMember(context, invite.id);
}

export async function inviteMember(
  context: WriteContext,
  { email, role }: Input<'inviteMember'>,
): Promise<TeamMember> {
  const { actor, team } = await lockTeam(context);
  assertCanManageRole(actor, role);

  const existing = team.find(membership => membership.email === email);
  if (existing?.status === 'active') {
    throw new ApiError('already_member', undefined, { email: 'already_used' });
  }
  if (existing) assertCanManageRole(actor, existing.role);
  if (!existing && team.length >= MAX_TEAM_SIZE) {
    throw new ApiError('team_too_large', { maxSize: MAX_TEAM_SIZE });
  }

  await recordActivity(context, { type: 'member_invited', subject: email, role });
  return sendInvite(context, { email, role });
}

export async function resendInvite(
  context: WriteContext,
  { id }: Input<'resendInvite'>,
): Promise<TeamMember> {
  const { actor, team } = await lockTeam(context);
  const invite = getTeamEntry(team, id);
  assertCanManageRole(actor, invite.role);
  if (invite.status === 'active') throw new ApiError('invite_already_accepted');

  await recordActivity(context, { type: 'invite_resent', subject: invite.email });
  return sendInvite(context, invite);
}
