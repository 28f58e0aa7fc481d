import type { Profile, Tokens } from '@treuva/domain/contract/auth';
import type { Language } from '@treuva/domain/languages';
import { array, object, string } from 'yup';
import { i18n, matchLanguage } from '../i18n/i18n';
import { authService } from '../services/auth';
import { baseService } from '../services/baseService';
import { selectProfile, selectScope, updateSession, type SessionState } from './slices/session';
import { LANGUAGE_KEY, removeScopedKeys, SESSION_KEY } from './storageKeys';
import type { AppThunk } from './store';

const storedSessionSchema = object({
  profile: object({
    user: object({ id: string().required() }).required(),
    memberships: array(object({ companyId: string().required() })).required(),
  }).required(),
}).required();

function changeSession(changes: Partial<SessionState>): AppThunk {
  return async (dispatch, getState, { device }) => {
    const previousScope = selectScope(getState());
    dispatch(updateSession(changes));
    // In the same tick, so that no screen ever renders the previous company's data.
    if (selectScope(getState()) !== previousScope) dispatch(baseService.util.resetApiState());
    await device.storage.setItem(SESSION_KEY, JSON.stringify(getState().session));
  };
}

/** Changes the language on this device. The user's profile is not written. */
export function applyLanguage(language: Language): AppThunk {
  return async (_dispatch, _getState, { device }) => {
    if (i18n.language !== language) await i18n.changeLanguage(language);
    await device.storage.setItem(LANGUAGE_KEY, language);
  };
}

function applyProfile(profile: Profile, companyId?: string): AppThunk {
  return async (dispatch, _getState, { device, offlineCache }) => {
    await dispatch(applyLanguage(profile.user.language));
    await dispatch(
      changeSession(companyId ? { profile, preferredCompanyId: companyId } : { profile }),
    );
    const companyIds = profile.memberships.map(membership => membership.companyId);
    await offlineCache.waitForWrites();
    await removeScopedKeys(
      device.storage,
      key => key.userId === profile.user.id && !companyIds.includes(key.companyId),
    );
  };
}

/**
 * Reloads the user's name, roles and companies, and removes local data of companies they left.
 * Switches to `companyId` if it is given. A failed request changes nothing.
 */
export function refreshProfile(companyId?: string): AppThunk {
  return async (dispatch, getState) => {
    // A request that is already in flight may predate the change that the caller wants to see.
    await dispatch(authService.util.getRunningQueryThunk('getProfile', undefined));
    const { data, isSuccess } = await dispatch(
      authService.endpoints.getProfile.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    if (isSuccess && data.user.id === selectProfile(getState())?.user.id) {
      await dispatch(applyProfile(data, companyId));
    }
  };
}

export function switchCompany(companyId: string): AppThunk {
  return changeSession({ preferredCompanyId: companyId });
}

/** Uses only local data, so the app also opens offline. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { api, device }) => {
    const [hasTokens, storedSession, storedLanguage] = await Promise.all([
      api.restoreSession(),
      device.storage.getItem(SESSION_KEY),
      device.storage.getItem(LANGUAGE_KEY),
    ]);
    await i18n.changeLanguage(matchLanguage([storedLanguage ?? '', ...device.getLanguageTags()]));

    const session: unknown = JSON.parse(storedSession ?? 'null');
    if (!hasTokens || !storedSessionSchema.isValidSync(session, { strict: true })) return;
    dispatch(updateSession(session as SessionState));
  };
}

export function completeSignIn(tokens: Tokens): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.setTokens(tokens);
    await dispatch(applyProfile(await api.call('getProfile', {})));
  };
}

/** Forgets the tokens and every cached record and file. Unsynced drafts stay for the next sign-in. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { api, device, offlineCache }) => {
    await dispatch(changeSession({ profile: null, preferredCompanyId: null }));
    await api.setTokens(null);
    await offlineCache.waitForWrites();
    await removeScopedKeys(device.storage, key => key.area === 'cache');
    await device.deleteTemporaryFiles();
  };
}

/** Also deletes the user's unsynced drafts, so ask first if there are any. */
export function signOut(): AppThunk {
  return async (dispatch, getState, { api, device }) => {
    const userId = selectProfile(getState())?.user.id;
    // Signing out must work offline. A session that was not revoked expires by itself.
    await api.call('signOut', {}).catch(() => undefined);
    await dispatch(endSession());
    await removeScopedKeys(device.storage, key => key.userId === userId);
  };
}
