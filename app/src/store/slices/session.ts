import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@treuva/domain/contract/auth';

export interface SessionState {
  /** Null while signed out. */
  profile: Profile | null;
  /** The company chosen last. The first membership applies if the user is no longer in it. */
  preferredCompanyId: string | null;
}

/** Caches and drafts are kept per user and company. */
export interface Scope {
  userId: string;
  companyId: string;
}

const initialState: SessionState = { profile: null, preferredCompanyId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSession: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectProfile: state => state.profile,
    selectMembership: ({ profile, preferredCompanyId }) =>
      profile?.memberships.find(({ companyId }) => companyId === preferredCompanyId) ??
      profile?.memberships[0],
  },
});

export const { updateSession } = sessionSlice.actions;
export const { selectProfile, selectMembership } = sessionSlice.selectors;

/** Returns the same object until the user or company changes. Null without a company. */
export const selectScope = createSelector(
  (state: { session: SessionState }) => selectProfile(state)?.user.id,
  (state: { session: SessionState }) => selectMembership(state)?.companyId,
  (userId, companyId): Scope | null => (userId && companyId ? { userId, companyId } : null),
);
