import {
  reportAppState,
  reportNetworkState,
  startApiClient,
  useLifecycleStore,
} from '@chalkline/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { v4 as uuidv4 } from 'uuid';

import { useAdapters } from '../adapters';

/** Runs the API client, and renders `children` once it has restored its stored state. */
export function ApiClientGate({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  const { tokenStore, network, files: fileStore } = useAdapters();
  const isRestored = useLifecycleStore((state) => state.isRestored);
  const error = useLifecycleStore((state) => state.error);

  useEffect(() => {
    const baseUrl = apiUrl.replace(/\/$/, '');
    return startApiClient({ baseUrl, storage: AsyncStorage, tokenStore, fileStore, createUuid });
  }, [apiUrl, tokenStore, fileStore]);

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

function createUuid(): string {
  // Hermes has no global `crypto`, which uuid would use by default.
  return uuidv4({ random: getRandomBytes(16) });
}
