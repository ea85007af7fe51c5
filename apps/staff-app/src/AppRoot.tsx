import { queryClient } from '@chalkline/api-client';
import { fontAssets, ThemeProvider, ToastProvider } from '@chalkline/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext, type Adapters } from './adapters';
import { ApiClientGate } from './components/ApiClientGate';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export { registerLocationTask } from './location-task';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  /** The server's origin, such as https://chalkline.example.org. */
  apiUrl: string;
  adapters: Adapters;
  /** Rendered below the school code and sign-in forms. */
  signInFooter?: ReactNode;
}

/** The whole app. Each entry point supplies the server's address and the device adapters. */
export function AppRoot({ apiUrl, adapters, signInFooter }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <ToastProvider>
                    <ApiClientGate apiUrl={apiUrl}>
                      {(areFontsLoaded || fontError) && (
                        <RootNavigator signInFooter={signInFooter} />
                      )}
                    </ApiClientGate>
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
