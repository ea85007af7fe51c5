import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import {
  getDriverScheduleOptions,
  getTripRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

type EventVariables = WriteVariables<api.RecordTripEventData> & {
  /** Keeps the student's row on screen if a refetch drops the student from the route. */
  rider: api.RiderResponse;
};

export const startTripWrite = defineWrite({
  operationId: 'startTrip',
  sendRequest: (variables: WriteVariables<api.StartTripData>, options) =>
    api.startTrip({ ...variables, ...options }),
  updateCache: async (roster, { path }) => {
    await updateQueryData(getTripRosterOptions({ path }).queryKey, () => roster);
    await cacheTrip(roster.trip);
  },
});

export const endTripWrite = defineWrite({
  operationId: 'endTrip',
  sendRequest: (variables: WriteVariables<api.EndTripData>, options) =>
    api.endTrip({ ...variables, ...options }),
  updateCache: (trip) => cacheTrip(trip),
});

export const resumeTripWrite = defineWrite({
  operationId: 'resumeTrip',
  sendRequest: (variables: WriteVariables<api.ResumeTripData>, options) =>
    api.resumeTrip({ ...variables, ...options }),
  updateCache: (trip) => cacheTrip(trip),
});

export const setLocationStatusWrite = defineWrite({
  operationId: 'setLocationStatus',
  sendRequest: (variables: WriteVariables<api.SetLocationStatusData>, options) =>
    api.setLocationStatus({ ...variables, ...options }),
  updateCache: (trip) => cacheTrip(trip),
});

export const reportTripDelayWrite = defineWrite({
  operationId: 'reportTripDelay',
  sendRequest: (variables: WriteVariables<api.ReportTripDelayData>, options) =>
    api.reportTripDelay({ ...variables, ...options }),
});

export const recordTripEventWrite = defineWrite({
  operationId: 'recordTripEvent',
  sendRequest: ({ path, body }: EventVariables, options) =>
    api.recordTripEvent({ path, body, ...options }),
  updateCache: ({ trip, event }) =>
    cacheEventChange(trip, (events) => (event ? [...omitEvent(events, event.id), event] : events)),
});

export const undoTripEventWrite = defineWrite({
  operationId: 'undoTripEvent',
  sendRequest: (variables: WriteVariables<api.UndoTripEventData>, options) =>
    api.undoTripEvent({ ...variables, ...options }),
  updateCache: ({ trip }, { body }) =>
    cacheEventChange(trip, (events) => omitEvent(events, body.eventId)),
});

function omitEvent(events: api.TripEventResponse[], eventId: string): api.TripEventResponse[] {
  return events.filter(({ id }) => id !== eventId);
}

function cacheTrip(trip: api.TripResponse): Promise<void> {
  return updateQueryData(
    getDriverScheduleOptions().queryKey,
    (schedule) =>
      schedule && {
        ...schedule,
        trips: schedule.trips.map((cachedTrip) => (cachedTrip.id === trip.id ? trip : cachedTrip)),
      },
  );
}

async function cacheEventChange(
  trip: api.TripResponse,
  updateEvents: (events: api.TripEventResponse[]) => api.TripEventResponse[],
): Promise<void> {
  await updateQueryData(
    getTripRosterOptions({ path: { trip_id: trip.id } }).queryKey,
    (roster) => roster && { ...roster, trip, events: updateEvents(roster.events) },
  );
  await cacheTrip(trip);
}
