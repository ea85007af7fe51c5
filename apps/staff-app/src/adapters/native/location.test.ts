import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { nativeLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: require('@jest/globals').jest.fn() }));
jest.mock('expo-location', () => {
  const { fn } = require('@jest/globals').jest;
  return {
    Accuracy: { High: 'high' },
    ActivityType: { AutomotiveNavigation: 'automotive' },
    getForegroundPermissionsAsync: fn(),
    hasServicesEnabledAsync: fn(),
    hasStartedLocationUpdatesAsync: fn(),
    startLocationUpdatesAsync: fn(),
    stopLocationUpdatesAsync: fn(),
  };
});

const [[taskName, runTask]] = defineTask.mock.calls;
const handleFixes = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.setFixHandler(handleFixes);
});

test('starts updates that continue in the background and while the bus is parked', async () => {
  await nativeLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
    accuracy: 'high',
    timeInterval: 5_000,
    distanceInterval: 0,
    activityType: 'automotive',
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with the task registered %s, stopUpdates makes %i calls', async (isRegistered, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

  await nativeLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test.each([
  [{ granted: true }, true, 'granted'],
  [{ granted: true }, false, 'disabled'],
  [{ granted: false, canAskAgain: true }, true, 'undetermined'],
  [{ granted: false, canAskAgain: false }, true, 'denied'],
])('permission %j with services enabled %s is %s', async (permission, isEnabled, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await nativeLocation.getAccess()).toBe(expected);
});

test.each([
  [0, 0],
  [-1, null],
  [null, null],
])('the task reports speed %s as %s', async (speed, expectedSpeed) => {
  const locations = [{ coords: { latitude: 51.5, longitude: -2.6, speed }, timestamp: 1000 }];

  await runTask({ data: { locations }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([
    { lat: 51.5, lng: -2.6, speed: expectedSpeed, timestampMs: 1000 },
  ]);
});

test('on Android, requestServices opens the phone-wide location settings', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await nativeLocation.requestServices();

  platform.restore();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('the task ignores a loss of signal', async () => {
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(handleFixes).not.toHaveBeenCalled();
});
