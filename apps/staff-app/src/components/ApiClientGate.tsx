import {
  reportAppState,
  reportNetworkState,
  startApiClient,
  useLifecycleStore,
} from '@chalkline/api-client';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../adapters';
import { createApiConfig } from '../api-config';

/** Runs the API client, and renders `children` once it has restored its stored state. */
export function ApiClientGate({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  const { tokenStore, network, files } = useAdapters();
  const isRestored = useLifecycleStore((state) => state.isRestored);
  const error = useLifecycleStore((state) => state.error);

  useEffect(
    () => startApiClient(createApiConfig(apiUrl, { tokenStore, files })),
    [apiUrl, tokenStore, files],
  );

  useEffect(() => {
    void network.checkConnection().then(reportNetworkState);
    const unsubscribeFromNetwork = network.subscribeToConnection(reportNetworkState);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      reportAppState(appState !== 'background');
      if (appState === 'active') {
        void network.checkConnection().then(reportNetworkState);
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network]);

  if (error) {
    throw error;
  }
  return isRestored && children;
}
