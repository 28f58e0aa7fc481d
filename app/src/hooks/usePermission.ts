import { hasPermission, type Permission, type Role } from '@treuva/domain/roles';
import { useAppSelector } from '../store/hooks';
import { selectMembership } from '../store/slices/session';

/** Without a membership this is the role with the fewest rights. */
export function useRole(): Role {
  return useAppSelector(state => selectMembership(state)?.role ?? 'viewer');
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useRole(), permission);
}
