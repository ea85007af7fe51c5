import type { TokenStore } from '@chalkline/api-client';
import { createContext, use, type ComponentType } from 'react';

import type { AudioAdapter } from './audio';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './date-time-picker';
import type { FilesAdapter } from './files';
import type { LinksAdapter } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { PagerProps } from './pager';
import type { PrinterAdapter } from './printer';

export type * from './audio';
export type * from './billing';
export type * from './date-time-picker';
export type * from './files';
export type * from './links';
export type * from './location';
export * from './map';
export type * from './network';
export type * from './notifications';
export type * from './pager';
export type * from './printer';

/** Everything that the app needs from the device and that cannot run everywhere. */
export interface Adapters {
  tokenStore: TokenStore;
  network: NetworkAdapter;
  map: MapAdapter;
  location: LocationAdapter;
  audio: AudioAdapter;
  files: FilesAdapter;
  links: LinksAdapter;
  notifications: NotificationsAdapter;
  billing: Billing;
  printer: PrinterAdapter;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
  /** Keeps the screen on for as long as it is rendered. */
  KeepAwake: ComponentType;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters was called outside AdaptersContext.');
  }
  return adapters;
}
