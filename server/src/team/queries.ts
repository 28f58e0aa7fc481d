import type { Page, PageInput } from '@treuva/domain/contract/pagination';
import type { Membership, TeamMember } from '@treuva/domain/contract/team';
import type { Timestamp } from '@treuva/domain/dates';
import { emailSchema } from '@treuva/domain/schemas/text';
import { getInviteExpiryDate, isInviteExpired } from '@treuva/domain/team/invites';
import type { CompanyContext } from '../context';
import { fetchPage } from '../db/pagination';

const BY_EMAIL = {
  direction: 'asc',
  keys: [{ column: 'memberships.email', property: 'email', schema: emailSchema.required() }],
} as const;

function selectMemberships({ db, companyId }: CompanyContext) {
  return db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.displayName')
    .where('companyId', '=', companyId);
}

function toTeamMember(
  row: Membership & { displayName: string | null },
  now: Timestamp,
): TeamMember {
  const isInvite = row.status === 'invited';
  return {
    ...row,
    expiryDate: isInvite ? getInviteExpiryDate(row.invitedAt) : null,
    isExpired: isInvite && isInviteExpired(row.invitedAt, now),
  };
}

export async function getMember(context: CompanyContext, id: string): Promise<TeamMember> {
  const row = await selectMemberships(context)
    .where('memberships.id', '=', id)
    .executeTakeFirstOrThrow();
  return toTeamMember(row, context.now);
}

export async function listMembers(
  context: CompanyContext,
  pageInput: PageInput,
): Promise<Page<TeamMember>> {
  const query = selectMemberships(context).where('status', '!=', 'removed');
  const { items, nextCursor } = await fetchPage(query, BY_EMAIL, pageInput);
  return { items: items.map(row => toTeamMember(row, context.now)), nextCursor };
}
