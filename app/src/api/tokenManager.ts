import type { Tokens } from '@treuva/domain/contract/auth';
import type { SecretStorage } from '../device/device';
import { RequestError, toFailure } from './requestError';

interface StoredTokens extends Tokens {
  /** The keychain outlives an uninstall on iOS, and tokens must never reach another server. */
  serverUrl: string;
}

interface TokenManagerOptions {
  secretStorage: SecretStorage;
  getServerUrl: () => string;
  exchangeRefreshToken: (refreshToken: string) => Promise<Tokens>;
}

export function createTokenManager({
  secretStorage,
  getServerUrl,
  exchangeRefreshToken,
}: TokenManagerOptions) {
  let tokens: StoredTokens | null = null;
  let pendingRefresh: Promise<void> | null = null;
  let signOutCount = 0;

  async function restoreTokens(): Promise<boolean> {
    const stored = JSON.parse((await secretStorage.read()) ?? 'null') as StoredTokens | null;
    tokens = stored?.serverUrl === getServerUrl() ? stored : null;
    return tokens !== null;
  }

  async function setTokens(next: Tokens | null): Promise<void> {
    if (!next) signOutCount++;
    tokens = next && {
      token: next.token,
      refreshToken: next.refreshToken,
      serverUrl: getServerUrl(),
    };
    await (tokens ? secretStorage.write(JSON.stringify(tokens)) : secretStorage.clear());
  }

  async function refreshTokens(expired: Tokens): Promise<void> {
    try {
      const next = await exchangeRefreshToken(expired.refreshToken);
      // The user may have signed out while the request was in flight.
      if (tokens === expired) await setTokens(next);
    } finally {
      pendingRefresh = null;
    }
  }

  /** Calls `send`, and once more after a refresh if the token expired. Refreshes are shared. */
  async function sendWithToken<Result>(send: (token?: string) => Promise<Result>): Promise<Result> {
    const usedTokens = tokens;
    const initialSignOutCount = signOutCount;
    try {
      return await send(usedTokens?.token);
    } catch (error) {
      if (!usedTokens || toFailure(error).code !== 'not_signed_in') throw error;
      if (tokens === usedTokens) await (pendingRefresh ??= refreshTokens(usedTokens));
      // A retry would otherwise run as whoever has signed in since.
      if (signOutCount !== initialSignOutCount) {
        throw new RequestError({
          code: 'unexpected_error',
          message: 'The session ended while the request was in flight',
        });
      }
      return send(tokens?.token);
    }
  }

  return { restoreTokens, setTokens, sendWithToken };
}
