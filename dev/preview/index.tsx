import '@expo/metro-runtime';

import { createFakeAdapters, DemoAccountPicker } from '@chalkline/dev-fakes';
import { AppRoot } from '@chalkline/staff-app/AppRoot';
import { registerRootComponent } from 'expo';

// The browser tests pass the port of their own server, whose schools have no fixed codes.
const testApiPort = new URLSearchParams(window.location.search).get('apiPort');
const apiUrl = `http://${window.location.hostname}:${testApiPort ?? process.env.EXPO_PUBLIC_API_PORT}`;

const adapters = createFakeAdapters();
window.addEventListener('online', () => adapters.network.setConnected(true));
window.addEventListener('offline', () => adapters.network.setConnected(false));

registerRootComponent(() => (
  <AppRoot
    apiUrl={apiUrl}
    adapters={adapters}
    signInFooter={!testApiPort && <DemoAccountPicker />}
  />
));
