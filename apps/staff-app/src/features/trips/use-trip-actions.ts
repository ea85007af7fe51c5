import type {
  LocationStatusRequest,
  RiderResponse,
  TripEventKind,
  TripEventResponse,
} from '@chalkline/api-client';
import {
  queueTripEnd,
  queueTripEvent,
  queueTripResume,
  queueTripStart,
  queueTripUndo,
  type DriverTrip,
} from '@chalkline/api-client/trips';
import { useToast } from '@chalkline/ui';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';

import { STORAGE_FAILURE_MESSAGE } from '../../components/use-write-action';
import { EVENT_STYLES, formatTripName } from './trip-text';

export interface TripActions {
  startTrip(locationStatus: LocationStatusRequest): void;
  endTrip(): void;
  resumeTrip(): void;
  markRider(rider: RiderResponse, kind: TripEventKind): void;
  undoEvent(rider: RiderResponse, event: TripEventResponse): void;
}

/** Returns the driver's actions on `trip`. The result is stable, so that rows can be memoised. */
export function useTripActions(trip: DriverTrip): TripActions {
  const showToast = useToast();
  const tripId = trip.id;
  const detail = formatTripName(trip);

  return useMemo(() => {
    function reportOutcome(storedWrite: Promise<void>): void {
      void storedWrite.then(
        () => impactAsync(ImpactFeedbackStyle.Light),
        () => showToast(STORAGE_FAILURE_MESSAGE),
      );
    }

    return {
      startTrip: (locationStatus) =>
        reportOutcome(queueTripStart(tripId, locationStatus, { title: 'Start Route', detail })),
      endTrip: () => reportOutcome(queueTripEnd(tripId, { title: 'End Route', detail })),
      resumeTrip: () => reportOutcome(queueTripResume(tripId, { title: 'Resume route', detail })),
      markRider: (rider, kind) => {
        const title = `${rider.fullName}: ${EVENT_STYLES[kind].label}`;
        reportOutcome(queueTripEvent(tripId, { rider, kind }, { title, detail }));
      },
      undoEvent: (rider, event) => {
        const title = `${rider.fullName}: undo ${EVENT_STYLES[event.kind].label}`;
        reportOutcome(queueTripUndo(tripId, event.id, { title, detail }));
      },
    };
  }, [tripId, detail, showToast]);
}
