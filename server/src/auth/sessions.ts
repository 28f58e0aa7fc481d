import { hash, randomBytes } from 'node:crypto';
import type { Tokens, User } from '@treuva/domain/contract/auth';
import type { Input } from '@treuva/domain/contract/endpoints';
import { addSeconds, type Timestamp } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Role } from '@treuva/domain/roles';
import type { BaseContext, UserContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';

const TOKEN_LIFETIME_SECONDS = 30 * 60;
const SESSION_IDLE_LIFETIME_SECONDS = 60 * 24 * 3600;

export interface ActiveSession {
  id: string;
  user: User;
  memberships: { companyId: string; role: Role }[];
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function generateTokens(now: Timestamp) {
  const tokens: Tokens = {
    token: randomBytes(32).toString('base64url'),
    refreshToken: randomBytes(32).toString('base64url'),
  };
  const columns = {
    tokenHash: hashToken(tokens.token),
    tokenExpiresAt: addSeconds(now, TOKEN_LIFETIME_SECONDS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    expiresAt: addSeconds(now, SESSION_IDLE_LIFETIME_SECONDS),
  };
  return { tokens, columns };
}

export async function createSession(
  { db, now }: Pick<BaseContext, 'db' | 'now'>,
  userId: string,
): Promise<Tokens> {
  const { tokens, columns } = generateTokens(now);
  await db
    .insertInto('sessions')
    .values({ id: crypto.randomUUID(), userId, ...columns })
    .execute();
  return tokens;
}

/** Rotates both tokens. The presented token can be replayed if this response is lost. */
export async function refreshSession(
  { db, now }: BaseContext,
  input: Input<'refreshSession'>,
): Promise<Tokens> {
  const presentedHash = hashToken(input.refreshToken);
  const { tokens, columns } = generateTokens(now);
  await db
    .updateTable('sessions')
    .set({ ...columns, previousRefreshTokenHash: presentedHash })
    .where(eb =>
      eb.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }),
    )
    .where('expiresAt', '>', now)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
  return tokens;
}

const selectSessionMemberships = compileOnce(
  (db, { tokenHash, now }: Placeholders<{ tokenHash: string; now: Timestamp }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', join =>
        join.onRef('memberships.userId', '=', 'users.id').on('memberships.status', '=', 'active'),
      )
      .selectAll('users')
      .select(['sessions.id as sessionId', 'previousRefreshTokenHash', 'companyId', 'role'])
      .where('tokenHash', '=', tokenHash)
      .where('tokenExpiresAt', '>', now),
);

export async function findSession(
  { db, now }: BaseContext,
  token: string,
): Promise<ActiveSession | null> {
  const tokenHash = hashToken(token);
  const rows = await selectSessionMemberships(db, { tokenHash, now });
  const [row] = rows;
  if (!row) return null;

  // Using the new token proves that the client received the refresh response.
  if (row.previousRefreshTokenHash) {
    await db
      .updateTable('sessions')
      .set({ previousRefreshTokenHash: null })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }

  const { id, email, displayName, language, createdAt } = row;
  return {
    id: row.sessionId,
    user: { id, email, displayName, language, createdAt },
    memberships: rows.flatMap(({ companyId, role }) =>
      companyId && role ? [{ companyId, role }] : [],
    ),
  };
}

export async function signOut({ db, sessionId }: UserContext): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function signOutEverywhere({ db, user }: UserContext): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
