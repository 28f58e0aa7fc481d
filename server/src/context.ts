import type { User } from '@treuva/domain/contract/auth';
import { toZurichDate, type CalendarDate, type Timestamp } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { hasPermission, type Permission, type Role } from '@treuva/domain/roles';
import type { DatabaseHandles, Db } from './db/database';
import { PooledDb, type DbTransaction } from './db/transactions';
import type { Services } from './services';

/** What every request handler and job receives. */
export interface BaseContext {
  db: Db;
  /** Excludes the connection pool, so code inside a transaction cannot query outside it. */
  services: Omit<Services, keyof DatabaseHandles>;
  now: Timestamp;
  /** The date of `now` in Europe/Zurich. */
  today: CalendarDate;
}

export interface PublicContext extends BaseContext {
  ip: string;
}

export interface UserContext extends BaseContext {
  user: User;
  sessionId: string;
}

/** Work for one company, by a request or a job. Every query must filter by `companyId`. */
export interface CompanyContext extends BaseContext {
  companyId: string;
}

/** A request by a member whose role has the endpoint's permission. */
export interface MemberContext extends CompanyContext, UserContext {
  role: Role;
}

export type Transactional<Context> = Context & { db: DbTransaction };

/** A member's write. The router commits it on return and rolls it back on an exception. */
export type WriteContext = Transactional<MemberContext>;

export function createBaseContext({ db, preparedDb, ...services }: Services): BaseContext {
  const now = services.clock.now();
  return { db, services, now: now.toISOString(), today: toZurichDate(now) };
}

export function runInTransaction<Context extends BaseContext, Result>(
  context: Context,
  action: (context: Transactional<Context>) => Promise<Result>,
): Promise<Result> {
  if (!(context.db instanceof PooledDb)) throw new Error('context.db is already a transaction');
  return context.db.runTransaction(db => action({ ...context, db }));
}

/** Runs several reads against one snapshot, so their figures agree despite concurrent writes. */
export function runInSnapshot<Context extends BaseContext, Result>(
  context: Context,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(db => action({ ...context, db }));
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) throw new ApiError('forbidden');
}
