import * as api from '../generated';
import { publicClient } from '../http/public-client';
import { saveAuthState, useAuthStore, type RememberedSchool } from './auth.store';
import { endSession, getRefreshToken, replaceSession, saveTokens } from './tokens';

/** A response that took longer says too little about when the server read its clock. */
const MAX_CLOCK_SAMPLE_MS = 5_000;

/** Looks up the school with `code` and remembers it for the sign-in screen. */
export async function selectSchool(code: string): Promise<void> {
  const { data } = await api.getBranding({ client: publicClient, query: { code } });
  await saveAuthState({ rememberedSchool: { ...data, code: code.trim().toUpperCase() } });
}

export function clearSchool(): Promise<void> {
  return saveAuthState({ rememberedSchool: null, isSessionExpired: false });
}

/** Refetches the remembered school's branding. A failure keeps the stored branding. */
export async function refreshBranding(): Promise<void> {
  const code = useAuthStore.getState().rememberedSchool?.code;
  if (!code) {
    return;
  }
  const { data } = await api.getBranding({
    client: publicClient,
    query: { code },
    throwOnError: false,
  });
  if (data && useAuthStore.getState().rememberedSchool?.code === code) {
    await saveAuthState({ rememberedSchool: { ...data, code } });
  }
}

export async function signIn(body: api.SignInRequest): Promise<void> {
  const { data } = await api.signIn({ client: publicClient, body });
  await startSession(data);
}

export async function changePassword(body: api.ChangePasswordRequest): Promise<void> {
  await replaceSession(async () => {
    const { data } = await api.changePassword({ body });
    await startSession(data);
  });
}

/** Signs out at once, with or without a connection. The write queue stays on the phone. */
export async function signOut(): Promise<void> {
  const refreshToken = await getRefreshToken();
  await endSession({ isSessionExpired: false });
  // If this request fails, the token is deleted from the phone and expires unused.
  void api.signOut({ client: publicClient, body: { refreshToken }, throwOnError: false });
}

/** Refetches the signed-in user and their school. */
export async function refreshAccount(): Promise<void> {
  const requestedAtMs = Date.now();
  const { data } = await api.getAccount();
  if (useAuthStore.getState().account?.user.id === data.user.id) {
    await saveAccount(data, { updatesClock: Date.now() - requestedAtMs <= MAX_CLOCK_SAMPLE_MS });
  }
}

/** Stores the signed-in user's `school` after an admin has changed it. */
export async function saveSchool(school: api.SchoolResponse): Promise<void> {
  const { account } = useAuthStore.getState();
  if (account?.school.id === school.id) {
    await saveAuthState({
      account: { ...account, school },
      rememberedSchool: pickBranding(school),
    });
  }
}

function pickBranding({ code, name, logoUrl, splashUrl }: api.SchoolResponse): RememberedSchool {
  return { code, name, logoUrl, splashUrl };
}

async function startSession(response: api.SignInResponse): Promise<void> {
  await saveTokens(response.account.user.id, response.refreshToken, response);
  await saveAccount(response.account, { updatesClock: true });
}

function saveAccount(
  { user, school, serverTime }: api.AccountResponse,
  { updatesClock }: { updatesClock: boolean },
): Promise<void> {
  const storedUser = useAuthStore.getState().account?.user;
  // The write that sets `tourSeen` on the server may still be queued.
  const tourSeen = user.tourSeen || (storedUser?.id === user.id && storedUser.tourSeen);
  return saveAuthState({
    account: { user: { ...user, tourSeen }, school },
    rememberedSchool: pickBranding(school),
    isSessionExpired: false,
    ...(updatesClock && { clockOffsetMs: Date.parse(serverTime) - Date.now() }),
  });
}
