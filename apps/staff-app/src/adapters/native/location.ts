import type { LocationFix } from '@chalkline/api-client/trips';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { FixHandler, LocationAccess, LocationAdapter } from '../location';

/** The phone stores this name while updates run, so a release must not change it. */
const TASK_NAME = 'bus-position';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android only. It is shorter than the send interval, for the driver's map and for marks.
  timeInterval: 5_000,
  // With a minimum distance, a parked bus would turn stale.
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, although the documented one is false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this service, Android needs only the foreground permission.
  foregroundService: {
    notificationTitle: 'Route in progress',
    notificationBody: 'Your school can see where the bus is until you end the route.',
    killServiceOnDestroy: false,
  },
};

let fixHandler: FixHandler | undefined;

defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // iOS reports a temporary loss of signal as an error. `getAccess` detects a lost permission.
  if (!error) {
    await fixHandler?.(data.locations.map(convertToFix));
  }
});

export const nativeLocation: LocationAdapter = {
  async getCurrentCoordinate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) {
      return null;
    }
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },

  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  // iOS has no link to the phone-wide switch, so the app's own page is the nearest.
  requestServices: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  setFixHandler(handler) {
    fixHandler = handler;
  },

  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),

  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

async function resolveAccess({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports an unknown speed as -1.
  const speed = coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
  return { lat: coords.latitude, lng: coords.longitude, speed, timestampMs: timestamp };
}
