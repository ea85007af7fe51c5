import { Linking } from 'react-native';

import type { Adapters } from '..';
import { createAudioAdapter } from './audio';
import { nativeBilling } from './billing';
import { describeRecording, nativeFiles } from './files';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeKeepAwake } from './NativeKeepAwake';
import { nativeMap } from './NativeMap';
import { NativePager } from './NativePager';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePrinter } from './printer';
import { nativeTokenStore } from './token-store';

export const nativeAdapters: Adapters = {
  tokenStore: nativeTokenStore,
  network: nativeNetwork,
  map: nativeMap,
  location: nativeLocation,
  audio: createAudioAdapter(describeRecording),
  files: nativeFiles,
  links: nativeLinks,
  notifications: nativeNotifications,
  billing: nativeBilling,
  printer: nativePrinter,
  openSettings: () => Linking.openSettings(),
  DateTimePicker: NativeDateTimePicker,
  Pager: NativePager,
  KeepAwake: NativeKeepAwake,
};
