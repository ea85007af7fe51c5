import { getApiConfig } from '../config';
import { refreshAccessToken, type AccessTokenResponse } from '../generated';
import { getErrorStatus } from '../http/errors';
import { publicClient } from '../http/public-client';
import { saveAuthState, useAuthStore } from './auth.store';

const REFRESH_MARGIN_MS = 60_000;

interface Tokens {
  userId: string;
  accessToken: string;
  /** On the phone's clock. */
  expiresAtMs: number;
  refreshToken: string;
}

let cachedTokens: Tokens | undefined;
let activeRefresh: Promise<string> | undefined;
let isReplacingSession = false;

/** Returns an access token that is valid for at least `REFRESH_MARGIN_MS`. */
export async function getAccessToken(): Promise<string> {
  const tokens = await loadTokens();
  const isFresh = tokens.expiresAtMs - Date.now() > REFRESH_MARGIN_MS;
  return isFresh ? tokens.accessToken : shareRefresh(tokens);
}

/** Returns an access token other than `rejectedToken`, for which the server answered 401. */
export async function replaceAccessToken(rejectedToken: string): Promise<string> {
  const tokens = await loadTokens();
  return tokens.accessToken === rejectedToken ? shareRefresh(tokens) : tokens.accessToken;
}

export async function getRefreshToken(): Promise<string> {
  return (await loadTokens()).refreshToken;
}

export async function saveTokens(
  userId: string,
  refreshToken: string,
  { accessToken, expiresInSeconds }: AccessTokenResponse,
): Promise<void> {
  const expiresAtMs = Date.now() + expiresInSeconds * 1000;
  cachedTokens = { userId, accessToken, expiresAtMs, refreshToken };
  await getApiConfig().tokenStore.writeTokens(JSON.stringify(cachedTokens));
}

/**
 * Runs `requestNewTokens`, during which the server revokes the current tokens. A refresh that is
 * refused before the new tokens arrive does not sign the user out.
 */
export async function replaceSession(requestNewTokens: () => Promise<void>): Promise<void> {
  isReplacingSession = true;
  try {
    await requestNewTokens();
  } finally {
    isReplacingSession = false;
  }
}

export function clearCachedTokens(): void {
  cachedTokens = undefined;
  activeRefresh = undefined;
}

/** Signs out on this phone without a request to the server. */
export async function endSession({
  isSessionExpired,
}: {
  isSessionExpired: boolean;
}): Promise<void> {
  clearCachedTokens();
  await saveAuthState({ account: null, isSessionExpired });
  await getApiConfig().tokenStore.deleteTokens();
}

async function loadTokens(): Promise<Tokens> {
  const tokens: Tokens | null =
    cachedTokens ?? JSON.parse((await getApiConfig().tokenStore.readTokens()) ?? 'null');
  const { account } = useAuthStore.getState();
  if (!account) {
    throw new Error('No tokens are available: the user is signed out.');
  }
  if (tokens?.userId !== account.user.id) {
    // A backup that is restored to another phone holds the account but not the tokens.
    await endSession({ isSessionExpired: true });
    throw new Error(`The token store has no tokens for user ${account.user.id}.`);
  }
  cachedTokens ??= tokens;
  return cachedTokens;
}

function shareRefresh(tokens: Tokens): Promise<string> {
  activeRefresh ??= requestAccessToken(tokens).finally(() => {
    activeRefresh = undefined;
  });
  return activeRefresh;
}

async function requestAccessToken({ userId, refreshToken }: Tokens): Promise<string> {
  // A sign-out or a password change can replace the session while the request is in flight.
  const isCurrentSession = (): boolean => cachedTokens?.refreshToken === refreshToken;
  try {
    const { data } = await refreshAccessToken({ client: publicClient, body: { refreshToken } });
    if (isCurrentSession()) {
      await saveTokens(userId, refreshToken, data);
    }
    return data.accessToken;
  } catch (error) {
    if (getErrorStatus(error) === 401 && isCurrentSession() && !isReplacingSession) {
      await endSession({ isSessionExpired: true });
    }
    throw error;
  }
}
