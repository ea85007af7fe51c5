import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from './src/adapters/native';
import { AppRoot, registerLocationTask } from './src/AppRoot';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}

registerLocationTask(apiUrl, nativeAdapters);
registerRootComponent(() => createElement(AppRoot, { apiUrl, adapters: nativeAdapters }));
