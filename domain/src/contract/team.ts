import type { Timestamp } from '../dates';
import type { Role } from '../roles';
import type { Endpoints } from './endpoint';

export type MembershipStatus = 'invited' | 'active' | 'removed';

export interface Membership {
  id: string;
  companyId: string;
  userId: string | null;
  email: string;
  role: Role;
  status: MembershipStatus;
  invitedAt: Timestamp;
  acceptedAt: Timestamp | null;
}

export const teamEndpoints = {} satisfies Endpoints;
