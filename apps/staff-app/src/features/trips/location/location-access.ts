import { queryClient } from '@chalkline/api-client';
import { useQuery } from '@tanstack/react-query';

import { useAdapters, type LocationAccess, type LocationAdapter } from '../../../adapters';

const ACCESS_QUERY_KEY = ['locationAccess'];
/** Android's quick settings switch location off without sending the app to the background. */
const POLL_INTERVAL_MS = 15_000;

/** While `isEnabled`, reads the access on a timer and on each return to the app. */
export function useLocationAccess(isEnabled: boolean): LocationAccess | undefined {
  const { location } = useAdapters();
  return useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  }).data;
}

export async function refreshLocationAccess(location: LocationAdapter): Promise<LocationAccess> {
  return cacheAccess(await location.getAccess().catch(reportAccessFailure));
}

export async function requestLocationAccess(location: LocationAdapter): Promise<LocationAccess> {
  return cacheAccess(await location.requestAccess().catch(reportAccessFailure));
}

function cacheAccess(access: LocationAccess): LocationAccess {
  queryClient.setQueryData(ACCESS_QUERY_KEY, access);
  return access;
}

/** A route must be able to start whatever the state of the phone's location service. */
function reportAccessFailure(error: unknown): LocationAccess {
  console.warn('Cannot read the location permission.', error);
  return 'denied';
}
