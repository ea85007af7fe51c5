import { Linking } from 'react-native';

import type { Adapters } from '..';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeMap } from './NativeMap';
import { nativeNetwork } from './network';
import { nativeTokenStore } from './token-store';

export const nativeAdapters: Adapters = {
  tokenStore: nativeTokenStore,
  network: nativeNetwork,
  map: nativeMap,
  location: nativeLocation,
  openSettings: () => Linking.openSettings(),
  DateTimePicker: NativeDateTimePicker,
};
