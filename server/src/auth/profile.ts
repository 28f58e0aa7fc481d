import type { OwnMembership, Profile, User } from '@treuva/domain/contract/auth';
import type { Input } from '@treuva/domain/contract/endpoints';
import { getInviteExpiryDate, isInviteExpired } from '@treuva/domain/team/invites';
import { runInTransaction, type UserContext } from '../context';
import { acceptInvites } from '../team/acceptInvites';

function listOwnMemberships({ db, user }: UserContext): Promise<OwnMembership[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .selectAll('memberships')
    .select('companies.legalName as companyName')
    .where('email', '=', user.email)
    .orderBy('companies.legalName')
    .execute();
}

export async function getProfile(context: UserContext): Promise<Profile> {
  await runInTransaction(context, acceptInvites);
  const memberships = await listOwnMemberships(context);
  return {
    user: context.user,
    memberships: memberships.filter(({ status }) => status === 'active'),
    expiredInvites: memberships
      .filter(
        ({ status, invitedAt }) => status === 'invited' && isInviteExpired(invitedAt, context.now),
      )
      .map(({ id, companyName, invitedAt }) => ({
        id,
        companyName,
        expiryDate: getInviteExpiryDate(invitedAt),
      })),
  };
}

export async function updateProfile(
  { db, user }: UserContext,
  changes: Input<'updateProfile'>,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
