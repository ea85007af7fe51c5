import type { Adapters } from '@chalkline/staff-app/adapters';

import { FakeNetwork } from './fake-network';
import { fakeTokenStore } from './fake-token-store';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMap } from './FakeMap';

export interface FakeAdapters extends Adapters {
  network: FakeNetwork;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    tokenStore: fakeTokenStore,
    network: new FakeNetwork(),
    map: { isAvailable: true, MapView: FakeMap },
    DateTimePicker: FakeDateTimePicker,
  };
}
