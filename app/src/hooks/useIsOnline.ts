import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/slices/connectivity';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
