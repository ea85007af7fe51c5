import '@expo/metro-runtime';

import { createFakeAdapters, DemoAccountPicker } from '@chalkline/dev-fakes';
import { AppRoot, registerLocationTask } from '@chalkline/staff-app/AppRoot';
import { registerRootComponent } from 'expo';

import { browserAudio } from './browser-audio';
import { browserFiles } from './browser-files';

const FIX_INTERVAL_MS = 1_000;

// The browser tests pass the port of their own server, whose schools have no fixed codes.
const testApiPort = new URLSearchParams(window.location.search).get('apiPort');
const apiUrl = `http://${window.location.hostname}:${testApiPort ?? process.env.EXPO_PUBLIC_API_PORT}`;

const adapters = { ...createFakeAdapters(), audio: browserAudio, files: browserFiles };
adapters.links.openBrowser = async (url) => void window.open(url, '_blank', 'noopener');
// The console and the browser tests drive the fakes, for example to tap a notification.
Object.assign(window, { adapters });
window.addEventListener('online', () => adapters.network.setConnected(true));
window.addEventListener('offline', () => adapters.network.setConnected(false));
setInterval(() => void adapters.location.emitFix(), FIX_INTERVAL_MS);

registerLocationTask(apiUrl, adapters);
registerRootComponent(() => (
  <AppRoot
    apiUrl={apiUrl}
    adapters={adapters}
    signInFooter={!testApiPort && <DemoAccountPicker />}
  />
));
