import type { Adapters } from '@chalkline/staff-app/adapters';

import { FakeAudio } from './fake-audio';
import { FakeBilling } from './fake-billing';
import { FakeFiles } from './fake-files';
import { FakeLinks } from './fake-links';
import { FakeLocation } from './fake-location';
import { FakeNetwork } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakePrinter } from './fake-printer';
import { fakeTokenStore } from './fake-token-store';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMap } from './FakeMap';
import { FakePager } from './FakePager';

export interface FakeAdapters extends Adapters {
  network: FakeNetwork;
  location: FakeLocation;
  audio: FakeAudio;
  files: FakeFiles;
  links: FakeLinks;
  notifications: FakeNotifications;
  printer: FakePrinter;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    tokenStore: fakeTokenStore,
    network: new FakeNetwork(),
    map: { isAvailable: true, MapView: FakeMap },
    location: new FakeLocation(),
    audio: new FakeAudio(),
    files: new FakeFiles(),
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
    billing: new FakeBilling(),
    printer: new FakePrinter(),
    openSettings: async () => console.info('A phone would open its settings now.'),
    DateTimePicker: FakeDateTimePicker,
    Pager: FakePager,
    KeepAwake: () => null,
  };
}
