import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { invalidateRecords } from '../../services/baseService';
import { useAppDispatch } from '../../store/hooks';

const POLL_INTERVAL_MS = 1500;

/** Calls `refetch` while a reading is pending, then refetches all queries to update their counts. */
export function useReadingPoll(isPending: boolean, refetch: () => unknown): void {
  const dispatch = useAppDispatch();
  const isPolling = useIsOnline() && isPending;
  const handleInterval = useEffectEvent(refetch);

  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(() => handleInterval(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      dispatch(invalidateRecords());
    };
  }, [isPolling, dispatch]);
}
