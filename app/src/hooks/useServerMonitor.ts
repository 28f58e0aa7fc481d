import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useEnvironment } from '../environment';
import { invalidateRecords } from '../services/baseService';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshProfile } from '../store/sessionThunks';
import { selectIsOnline, setOnline } from '../store/slices/connectivity';

const PROBE_INTERVAL_MS = 5000;

/** Returns whether the server is reachable, and refreshes on a return to the foreground. */
export function useServerMonitor(isSignedIn: boolean): boolean {
  const { device } = useEnvironment();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!isSignedIn) return;
    // A network does not imply a reachable server, so only a successful request sets `isOnline`.
    return device.subscribeToNetwork(isConnected => {
      if (isConnected) void dispatch(refreshProfile());
      else dispatch(setOnline(false));
    });
  }, [isSignedIn, device, dispatch]);

  useEffect(() => {
    if (!isSignedIn || isOnline) return;
    const timer = setInterval(() => void dispatch(refreshProfile()), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSignedIn, isOnline, dispatch]);

  useEffect(() => {
    if (!isSignedIn) return;
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      void dispatch(refreshProfile());
      dispatch(invalidateRecords());
    });
    return () => subscription.remove();
  }, [isSignedIn, dispatch]);

  return isOnline;
}
