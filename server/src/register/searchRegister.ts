import type { Input, Output } from '@treuva/domain/contract/endpoints';
import type { RegisterRecord } from '@treuva/domain/contract/register';
import { addSeconds } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { parseUid } from '@treuva/domain/swiss/uid';
import type { UserContext } from '../context';

const CACHE_LIFETIME_SECONDS = 6 * 3600;

async function queryRegister(
  { services, user }: UserContext,
  q: string,
): Promise<RegisterRecord[]> {
  await services.rateLimiter.consume('registerCallsPerUser', user.id);
  await services.rateLimiter.consume('registerCallsPerServer', 'all');
  const uid = parseUid(q);
  try {
    return await (uid ? services.register.findByUid(uid) : services.register.searchByName(q));
  } catch (error) {
    services.logger.warn({ error }, 'register lookup failed');
    throw new ApiError('register_unavailable');
  }
}

export async function searchRegister(
  context: UserContext,
  { q }: Input<'searchRegister'>,
): Promise<Output<'searchRegister'>> {
  const query = parseUid(q) ?? q.toLowerCase();
  const cached = await context.db
    .selectFrom('registerCache')
    .select('records')
    .where('query', '=', query)
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
  if (cached) return { items: cached.records, nextCursor: null };

  const records = await queryRegister(context, q);
  const columns = {
    records: JSON.stringify(records),
    expiresAt: addSeconds(context.now, CACHE_LIFETIME_SECONDS),
  };
  await context.db
    .insertInto('registerCache')
    .values({ query, ...columns })
    .onConflict(conflict => conflict.column('query').doUpdateSet(columns))
    .execute();
  return { items: records, nextCursor: null };
}
