import type { Membership } from '@treuva/domain/contract/team';
import { useAppSelector } from '../../store/hooks';
import { selectMembership } from '../../store/slices/session';

export function useIsOwnMembership({ id }: Membership): boolean {
  return useAppSelector(state => selectMembership(state)?.id === id);
}
