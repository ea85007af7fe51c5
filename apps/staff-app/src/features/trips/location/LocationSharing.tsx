import { queueLocationStatus, setSharedTrip, useDrivenTrip } from '@chalkline/api-client/trips';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAdapters, type LocationAdapter } from '../../../adapters';
import { formatTripName } from '../trip-text';
import { useLocationAccess } from './location-access';

let lastTransition: Promise<void> = Promise.resolve();

/**
 * Runs location updates and keeps the screen awake from Start to End, whichever screen is open.
 * Unmounting does not stop the updates: Android unmounts the app while its task keeps running.
 */
export function LocationSharing(): ReactNode {
  const { location, KeepAwake } = useAdapters();
  const trip = useDrivenTrip();
  const tripId = trip?.id;
  const access = useLocationAccess(tripId !== undefined);
  useSharingStop(trip === null);

  // Only this phone's changes are reported, so two phones on one trip cannot alternate for ever.
  const reportStatus = useEffectEvent(async (isLocationEnabled: boolean) => {
    if (trip && trip.isLocationEnabled !== isLocationEnabled) {
      const title = isLocationEnabled ? 'Location on' : 'Location off';
      const summary = { title, detail: formatTripName(trip) };
      await queueLocationStatus(trip.id, { isLocationEnabled }, summary);
    }
  });

  useEffect(() => {
    if (!tripId || !access) {
      return undefined;
    }
    const synchronizeUpdates = (): void =>
      runTransition(async () => {
        await setSharedTrip(tripId);
        if (access !== 'granted') {
          await reportStatus(false);
          await location.stopUpdates();
        } else if (AppState.currentState !== 'background') {
          await reportStatus(await tryStartUpdates(location));
        }
      });

    synchronizeUpdates();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        synchronizeUpdates();
      }
    });
    return () => subscription.remove();
  }, [tripId, access, location]);

  return trip ? <KeepAwake /> : null;
}

/** Ends location sharing whenever `shouldStop` becomes true. */
export function useSharingStop(shouldStop: boolean): void {
  const { location } = useAdapters();
  useEffect(() => {
    if (shouldStop) {
      runTransition(async () => {
        await Promise.all([setSharedTrip(null), location.stopUpdates()]);
      });
    }
  }, [shouldStop, location]);
}

/** Resolves to false if the phone refuses, which the trip shows as "Location off". */
function tryStartUpdates(location: LocationAdapter): Promise<boolean> {
  return location.startUpdates().then(
    () => true,
    () => false,
  );
}

/** Runs transitions one at a time, so that a slow start cannot overtake the following stop. */
function runTransition(transition: () => Promise<void>): void {
  lastTransition = lastTransition
    .then(transition)
    .catch((error: unknown) => console.warn('Cannot update location sharing.', error));
}
