import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinksAdapter } from '../links';

export const nativeLinks: LinksAdapter = {
  subscribeToLinks(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openBrowser(url) {
    await openBrowserAsync(url);
  },
};
