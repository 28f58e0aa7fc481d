import { reactHooksModule } from '@reduxjs/toolkit/query/react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

/** The state that an RTK Query hook selects. A mutation's state has no `currentData`. */
interface HookState {
  currentData?: unknown;
  error?: unknown;
  isFetching?: boolean;
}

function isUnchangedRefetch(previous: HookState, next: HookState): boolean {
  const wasLoaded = previous.currentData !== undefined && !previous.isFetching;
  return wasLoaded && previous.currentData === next.currentData && previous.error === next.error;
}

function areHookStatesEqual(previous: HookState, next: HookState): boolean {
  return isUnchangedRefetch(previous, next) || shallowEqual(previous, next);
}

function useHookState(selectState: (state: unknown) => HookState): HookState {
  return useSelector(selectState, areHookStatesEqual);
}

/**
 * RTK Query's hooks, except that a refetch renders only if it changes the data or the error. Stock
 * hooks render at its start and end, which triples the cost of opening a cached screen. As a
 * result, `isFetching` is only meaningful while a query has no `currentData`.
 */
export const hooksModule = reactHooksModule({
  hooks: { useDispatch, useStore, useSelector: useHookState as typeof useSelector },
});
