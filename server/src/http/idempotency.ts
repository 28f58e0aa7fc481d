import { hash } from 'node:crypto';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Transactional, UserContext } from '../context';

/**
 * Runs `action` once per user and `key`. The key is stored in the action's transaction, so a
 * concurrent repeat waits for the first result, and a failed request leaves the key unused.
 */
export async function runIdempotently(
  { db, user, now }: Transactional<UserContext>,
  key: string,
  request: object,
  action: () => Promise<unknown>,
): Promise<unknown> {
  const identity = { userId: user.id, keyHash: hash('sha256', key) };
  const requestHash = hash('sha256', JSON.stringify(request));

  const { numInsertedOrUpdatedRows: insertedCount } = await db
    .insertInto('idempotencyKeys')
    .values({ ...identity, requestHash, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();

  if (!insertedCount) {
    const stored = await db
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'response'])
      .where(eb => eb.and(identity))
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) throw new ApiError('idempotency_key_reused');
    return stored.response;
  }

  const response = await action();
  await db
    .updateTable('idempotencyKeys')
    .set({ response: JSON.stringify(response ?? null) })
    .where(eb => eb.and(identity))
    .execute();
  return response;
}
