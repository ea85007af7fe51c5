import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { refreshBranding } from './auth/auth.api';
import { restoreAuthState, useAuthStore } from './auth/auth.store';
import { clearCachedTokens } from './auth/tokens';
import { deleteStoredQueries } from './cache/query-persistence';
import type { ApiConfig } from './config';
import { configureHttpClient } from './http/axios';
import { useConnectivityStore } from './socket/connectivity.store';
import { UserSession } from './user-session';

interface LifecycleState {
  isRestored: boolean;
  /** Set once the signed-in user's cache and queue are loaded. */
  session: UserSession | null;
  /** A storage failure that prevented the app from starting. */
  error: unknown;
}

export const useLifecycleStore = create<LifecycleState>(() => ({
  isRestored: false,
  session: null,
  error: null,
}));

let lastTransition: Promise<void> = Promise.resolve();

/** Restores the stored sign-in and runs a `UserSession` per user. Returns the stop function. */
export function startApiClient(config: ApiConfig): () => void {
  let unsubscribeFromAuth: (() => void) | undefined;
  runTransition(async () => {
    configureHttpClient(config);
    await restoreAuthState();
    unsubscribeFromAuth = useAuthStore.subscribe(({ account }, previousState) => {
      if (account !== previousState.account) {
        runTransition(updateSession);
      }
    });
    await updateSession();
    useLifecycleStore.setState({ isRestored: true });
  });

  return () =>
    runTransition(async () => {
      unsubscribeFromAuth?.();
      useLifecycleStore.getState().session?.stop();
      clearCachedTokens();
      useLifecycleStore.setState(useLifecycleStore.getInitialState());
      useAuthStore.setState(useAuthStore.getInitialState());
    });
}

/** Restores the stored sign-in for a background task, unless `startApiClient` has done so. */
export function prepareBackgroundRequests(config: ApiConfig): Promise<void> {
  runTransition(async () => {
    if (!useLifecycleStore.getState().isRestored) {
      configureHttpClient(config);
      await restoreAuthState();
    }
  });
  return lastTransition;
}

/** Reports the phone's network state. A repeated `true` is a cue to retry at once. */
export function reportNetworkState(hasNetwork: boolean): void {
  useConnectivityStore.setState({ hasNetwork });
  onlineManager.setOnline(hasNetwork);
  useLifecycleStore.getState().session?.updateConnection();
}

export function reportAppState(isInForeground: boolean): void {
  focusManager.setFocused(isInForeground);
}

/** Runs transitions one at a time, so that two users' sessions never overlap. */
function runTransition(transition: () => Promise<void>): void {
  lastTransition = lastTransition
    .then(transition)
    .catch((error: unknown) => useLifecycleStore.setState({ error }));
}

async function updateSession(): Promise<void> {
  const user = useAuthStore.getState().account?.user;
  const previousSession = useLifecycleStore.getState().session;
  if (user && user.id === previousSession?.userId) {
    return;
  }
  previousSession?.stop();
  useLifecycleStore.setState({ session: null });

  if (!user) {
    void refreshBranding();
    await deleteStoredQueries();
  } else if (!user.mustChangePassword) {
    const session = new UserSession(user.id);
    await session.start();
    useLifecycleStore.setState({ session });
    session.updateConnection();
  }
}
