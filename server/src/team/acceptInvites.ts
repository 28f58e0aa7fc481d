import { isInviteExpired } from '@treuva/domain/team/invites';
import { recordActivity } from '../activity/recordActivity';
import type { Transactional, UserContext } from '../context';

type InviteeContext = Pick<UserContext, 'db' | 'user' | 'now'>;

/** Activates every unexpired invite to the user's address. */
export async function acceptInvites(context: Transactional<InviteeContext>): Promise<void> {
  const { db, user, now } = context;
  // The row lock makes a concurrent acceptance or revocation win or lose as a whole.
  const invites = await db
    .selectFrom('memberships')
    .select(['id', 'companyId', 'role', 'invitedAt'])
    .where('email', '=', user.email)
    .where('status', '=', 'invited')
    .orderBy('id')
    .forUpdate()
    .execute();

  for (const { id, companyId, role, invitedAt } of invites) {
    if (isInviteExpired(invitedAt, now)) continue;
    await db
      .updateTable('memberships')
      .set({ status: 'active', userId: user.id, acceptedAt: now })
      .where('id', '=', id)
      .execute();
    await recordActivity(
      { ...context, companyId },
      { type: 'member_joined', subject: user.email, role },
    );
  }
}
