import type { TeamMember } from '@treuva/domain/contract/team';
import { ApiError } from '@treuva/domain/errors/apiError';
import { getInviteExpiryDate } from '@treuva/domain/team/invites';
import { canManageRole } from '@treuva/domain/team/memberRules';
import { toPage, type Handlers } from './records';

export const teamHandlers: Handlers = {
  listMembers({ membership, user, invitesByEmail }, page) {
    const ownEntry = {
      ...membership,
      displayName: user.displayName,
      expiryDate: null,
      isExpired: false,
    };
    return toPage([ownEntry, ...invitesByEmail.values()], page);
  },
  inviteMember({ membership, invitesByEmail, now }, { email, role }) {
    if (!canManageRole(membership.role, role)) throw new ApiError('forbidden');
    if (email === membership.email) throw new ApiError('already_member');
    const invite: TeamMember = {
      id: crypto.randomUUID(),
      companyId: membership.companyId,
      userId: null,
      displayName: null,
      email,
      role,
      status: 'invited',
      invitedAt: now,
      acceptedAt: null,
      mailFailedAt: null,
      expiryDate: getInviteExpiryDate(now),
      isExpired: false,
    };
    invitesByEmail.set(email, invite);
    return invite;
  },
};
