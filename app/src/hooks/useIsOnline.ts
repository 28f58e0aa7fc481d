import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/slices/connectivity';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** A control without `requiresServer` does not re-render when the connection changes. */
export function useIsUnavailable(requiresServer: boolean): boolean {
  return useAppSelector(state => requiresServer && !selectIsOnline(state));
}
