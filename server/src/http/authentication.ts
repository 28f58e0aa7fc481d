import type { Permission } from '@treuva/domain/roles';
import { ApiError } from '@treuva/domain/errors/apiError';
import type { Request } from 'express';
import { findSession, type ActiveSession } from '../auth/sessions';
import {
  assertPermission,
  type BaseContext,
  type MemberContext,
  type UserContext,
} from '../context';

function selectMembership({ memberships }: ActiveSession, requestedCompanyId?: string) {
  if (!requestedCompanyId && memberships.length > 1) throw new ApiError('company_required');
  const membership = requestedCompanyId
    ? memberships.find(({ companyId }) => companyId === requestedCompanyId.toLowerCase())
    : memberships[0];
  if (!membership) throw new ApiError('not_a_member');
  return membership;
}

/** Reads the session and membership on every request, so a removal takes effect at once. */
export async function authorizeRequest(
  context: BaseContext,
  request: Request,
  access: 'user' | Permission,
): Promise<UserContext | MemberContext> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const session = token ? await findSession(context, token) : null;
  if (!session) throw new ApiError('not_signed_in');
  await context.services.rateLimiter.consume('requestsPerUser', session.user.id);

  const userContext = { ...context, user: session.user, sessionId: session.id };
  if (access === 'user') return userContext;

  const membership = selectMembership(session, request.get('X-Company-Id'));
  assertPermission(membership.role, access);
  return { ...userContext, ...membership };
}
