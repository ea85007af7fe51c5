import type { Adapters } from '..';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeMap } from './NativeMap';
import { nativeNetwork } from './network';
import { nativeTokenStore } from './token-store';

export const nativeAdapters: Adapters = {
  tokenStore: nativeTokenStore,
  network: nativeNetwork,
  map: nativeMap,
  DateTimePicker: NativeDateTimePicker,
};
