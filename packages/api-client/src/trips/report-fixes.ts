import type { ApiConfig } from '../config';
import { prepareBackgroundRequests, useLifecycleStore } from '../lifecycle';
import {
  getSharedTripId,
  restoreSharedTrip,
  shareFix,
  useSharingStore,
  type LocationFix,
} from './position-sharing';

/**
 * Handles one batch of the location task, oldest fix first. The task may start without the app, so
 * this reads the sign-in and the trip from storage. Resolves to false if no trip needs more fixes.
 */
export async function reportFixes(
  fixes: readonly LocationFix[],
  config: ApiConfig,
): Promise<boolean> {
  await prepareBackgroundRequests(config);
  if (useSharingStore.getState().sharedTrip === undefined) {
    await restoreSharedTrip();
  }
  if (!getSharedTripId()) {
    return false;
  }
  // A receiver without a fix reports (0, 0).
  const newestFix = fixes.findLast(({ lat, lng }) => lat !== 0 || lng !== 0);
  if (newestFix) {
    await shareFix(newestFix, useLifecycleStore.getState().session?.socketClient);
  }
  return useSharingStore.getState().sharedTrip !== null;
}
