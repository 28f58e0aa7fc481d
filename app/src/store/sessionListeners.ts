import { isRejectedWithValue } from '@reduxjs/toolkit';
import { toFailure } from '../api/requestError';
import { showErrorToast } from '../components/common/toasts';
import { i18n } from '../i18n/i18n';
import { invalidateRecords } from '../services/baseService';
import { endSession, refreshProfile } from './sessionThunks';
import { selectIsOnline } from './slices/connectivity';
import { selectMembership, selectProfile } from './slices/session';
import type { AppThunk, StartListening } from './store';

/** The toast names the company, because it appears above the screens of the user's next one. */
function handleLostMembership(): AppThunk {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    await dispatch(refreshProfile());
    if (!membership || membership.companyId === selectMembership(getState())?.companyId) return;
    showErrorToast(i18n.t('common.accessLost', { companyName: membership.companyName }));
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isRejectedWithValue,
    async effect(action, { dispatch, getState }) {
      if (!selectProfile(getState())) return;
      const failure = toFailure(action.payload);
      switch (failure.code) {
        case 'not_signed_in':
          showErrorToast(failure);
          return dispatch(endSession());
        case 'not_a_member':
          return dispatch(handleLostMembership());
        case 'forbidden':
          return dispatch(refreshProfile());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect(_action, { dispatch }) {
      dispatch(invalidateRecords());
    },
  });
}
