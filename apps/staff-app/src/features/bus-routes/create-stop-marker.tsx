import type { StopResponse } from '@chalkline/api-client';

import type { MapMarker } from '../../adapters';
import { StopMarker, type StopMarkerState } from '../../components/StopMarker';

export function createStopMarker(
  { id, name, lat, lng, order }: Omit<StopResponse, 'routeId' | 'notes'>,
  state: StopMarkerState,
): MapMarker {
  return { id, title: name, lat, lng, content: <StopMarker number={order + 1} state={state} /> };
}
