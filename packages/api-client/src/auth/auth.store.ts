import { create } from 'zustand';

import { getApiConfig } from '../config';
import type { AccountResponse, BrandingResponse } from '../generated';
import { readJson } from '../storage';

const STORAGE_KEY = 'auth/v1';

export type Account = Pick<AccountResponse, 'user' | 'school'>;
export type RememberedSchool = BrandingResponse & { code: string };

interface AuthState {
  /** Null while signed out. It is stored apart from the tokens, which may be unreadable. */
  account: Account | null;
  /** The school of the sign-in screen. It outlives sign-out. */
  rememberedSchool: RememberedSchool | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** True if the server, not the user, ended the last session. */
  isSessionExpired: boolean;
}

export const useAuthStore = create<AuthState>(() => ({
  account: null,
  rememberedSchool: null,
  clockOffsetMs: 0,
  isSessionExpired: false,
}));

export async function saveAuthState(changes: Partial<AuthState>): Promise<void> {
  useAuthStore.setState(changes);
  await getApiConfig().storage.setItem(STORAGE_KEY, JSON.stringify(useAuthStore.getState()));
}

export async function restoreAuthState(): Promise<void> {
  const storedState = await readJson<AuthState>(getApiConfig().storage, STORAGE_KEY);
  useAuthStore.setState(storedState ?? useAuthStore.getInitialState());
}
