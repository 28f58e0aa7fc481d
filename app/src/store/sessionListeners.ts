import { isRejectedWithValue } from '@reduxjs/toolkit';
import { toFailure } from '../api/requestError';
import { showErrorToast } from '../components/common/toasts';
import { i18n } from '../i18n/i18n';
import { invalidateRecords } from '../services/baseService';
import { endSession, refreshProfile } from './sessionThunks';
import { selectIsOnline } from './slices/connectivity';
import { selectMembership, selectProfile } from './slices/session';
import type { StartListening } from './store';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isRejectedWithValue,
    async effect(action, { dispatch, getState }) {
      if (!selectProfile(getState())) return;
      const failure = toFailure(action.payload);
      const companyName = selectMembership(getState())?.companyName;
      switch (failure.code) {
        case 'not_signed_in':
          showErrorToast(failure);
          return dispatch(endSession());
        case 'not_a_member':
          // The toast names the company, because it ends up above the user's next one.
          if (companyName) showErrorToast(i18n.t('common.accessLost', { companyName }));
          return dispatch(refreshProfile());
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
