import type { Adapters } from '@chalkline/staff-app/adapters';

import { FakeLocation } from './fake-location';
import { FakeNetwork } from './fake-network';
import { fakeTokenStore } from './fake-token-store';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMap } from './FakeMap';

export interface FakeAdapters extends Adapters {
  network: FakeNetwork;
  location: FakeLocation;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    tokenStore: fakeTokenStore,
    network: new FakeNetwork(),
    map: { isAvailable: true, MapView: FakeMap },
    location: new FakeLocation(),
    openSettings: async () => console.info('A phone would open its settings now.'),
    DateTimePicker: FakeDateTimePicker,
  };
}
