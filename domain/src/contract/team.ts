import { object } from 'yup';
import type { CalendarDate, Timestamp } from '../dates';
import { ROLES, type Role } from '../roles';
import { createChoiceSchema, emptyInputSchema, idInputSchema } from '../schemas/primitives';
import { emailSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

type MembershipStatus = 'invited' | 'active' | 'removed';

export interface Membership {
  id: string;
  companyId: string;
  userId: string | null;
  email: string;
  role: Role;
  status: MembershipStatus;
  invitedAt: Timestamp;
  acceptedAt: Timestamp | null;
  /** Set when the latest invite's mail was rejected or ran out of attempts. */
  mailFailedAt: Timestamp | null;
}

export interface TeamMember extends Membership {
  /** Null until the invite is accepted. */
  displayName: string | null;
  /** Null unless the status is `invited`. */
  expiryDate: CalendarDate | null;
  isExpired: boolean;
}

const roleSchema = createChoiceSchema(ROLES).required('required');

export const inviteSchema = object({ email: emailSchema.required('required'), role: roleSchema });

export const teamEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/team/members',
    access: 'team.read',
    summary: 'List the members and the pending and expired invites.',
    input: object(pageFields),
    output: declareJson<Page<TeamMember>>(),
  },
  inviteMember: {
    method: 'POST',
    path: '/team/invites',
    access: 'team.manage',
    summary: 'Invite an e-mail address with a role, replacing any earlier invite to it.',
    input: inviteSchema,
    output: declareJson<TeamMember>(),
  },
  resendInvite: {
    method: 'POST',
    path: '/team/invites/:id/resend',
    access: 'team.manage',
    summary: 'Mail an invite again and restart its 14 days.',
    input: idInputSchema,
    output: declareJson<TeamMember>(),
  },
  changeRole: {
    method: 'PATCH',
    path: '/team/members/:id',
    access: 'team.manage',
    summary: 'Change the role of a member or an invite.',
    input: idInputSchema.shape({ role: roleSchema }),
    output: declareJson<TeamMember>(),
  },
  removeMember: {
    method: 'DELETE',
    path: '/team/members/:id',
    access: 'team.manage',
    summary: 'Remove a member or revoke an invite.',
    input: idInputSchema,
    output: declareJson<TeamMember>(),
  },
  leaveCompany: {
    method: 'POST',
    path: '/team/leave',
    access: 'company.leave',
    summary: 'End the user’s own membership.',
    input: emptyInputSchema,
    output: EMPTY_OUTPUT,
  },
} satisfies Endpoints;
