import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsOnline } from '../slices/connectivity';
import { draftActions, selectUnsyncedDrafts } from '../slices/drafts';
import { selectProfile, updateSession } from '../slices/session';
import type { RootState, StartListening } from '../store';
import { syncDrafts } from './syncDrafts';

const RETRY_DELAY_MS = 30_000;

const selectUserId = (state: RootState) => selectProfile(state)?.user.id;
const canAddQueuedDraft = isAnyOf(draftActions.restoreDrafts, draftActions.closeDraft);

function addStorageListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUserId(state) !== selectUserId(previousState),
    async effect(_action, { dispatch, getState, extra, cancelActiveListeners, pause }) {
      cancelActiveListeners();
      const profile = selectProfile(getState());
      if (!profile) return;
      const userId = profile.user.id;
      const scopes = profile.memberships.map(({ companyId }) => ({ userId, companyId }));
      const storedDrafts = await pause(extra.draftQueue.storage.readDrafts(scopes));
      dispatch(draftActions.restoreDrafts(storedDrafts));
    },
  });

  startListening({
    // A session change only unloads drafts. The session thunks decide which stored ones to delete.
    predicate: (action, state, previousState) =>
      state.drafts !== previousState.drafts && !updateSession.match(action),
    effect(_action, { getState, getOriginalState, extra }) {
      const { writeDraft, removeDraft } = extra.draftQueue.storage;
      const previousDrafts = selectUnsyncedDrafts(getOriginalState());
      const drafts = selectUnsyncedDrafts(getState());
      const localIds = drafts.map(draft => draft.localId);
      drafts.filter(draft => !previousDrafts.includes(draft)).forEach(writeDraft);
      previousDrafts.filter(draft => !localIds.includes(draft.localId)).forEach(removeDraft);
    },
  });
}

function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsOnline(state) && (canAddQueuedDraft(action) || !selectIsOnline(previousState)),
    async effect(_action, { dispatch }) {
      await dispatch(syncDrafts());
    },
  });

  startListening({
    actionCreator: draftActions.postponeRequest,
    async effect(_action, { dispatch, cancelActiveListeners, delay }) {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      await dispatch(syncDrafts());
    },
  });
}

export function addDraftListeners(startListening: StartListening): void {
  addStorageListeners(startListening);
  addSyncListeners(startListening);
}
