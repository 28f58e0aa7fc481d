import { createContext, use } from 'react';

/** Every button and row reads this. As a store selector it would run for each of them per action. */
export const IsOnlineContext = createContext(true);

export function useIsOnline(): boolean {
  return use(IsOnlineContext);
}

/** A control without `requiresServer` does not re-render when the connection changes. */
export function useIsUnavailable(requiresServer: boolean): boolean {
  return requiresServer && !use(IsOnlineContext);
}
