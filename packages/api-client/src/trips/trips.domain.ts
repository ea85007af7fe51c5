import { queryClient } from '../cache/query-client';
import { convertToSchoolTime, getCurrentTimestamp } from '../clock/clock';
import type { Domain } from '../domain';
import {
  getDriverScheduleOptions,
  getRiderAbsencesOptions,
  getTripRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import { restoreSharedTrip, useSharingStore } from './position-sharing';
import { subscribeToTripUpdates } from './trip-updates';
import * as writes from './trips.writes';

export const tripsDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: [
    'getDriverSchedule',
    'getTripRoster',
    'getRiderAbsences',
    'getTripGuardians',
  ],
  subscribeToEvents: subscribeToTripUpdates,

  async startSession() {
    await restoreSharedTrip();
    return () => useSharingStore.setState(useSharingStore.getInitialState());
  },

  async prefetchQueries({ user, school }) {
    if (!user.roles.includes('driver')) {
      return;
    }
    const { trips } = await queryClient.query(getDriverScheduleOptions());
    const today = convertToSchoolTime(getCurrentTimestamp(), school.utcOffsetMinutes).date;
    const startedTrips = trips.filter(({ status }) => status !== 'planned');
    const afternoonTrips = trips.filter(
      ({ date, direction }) => date === today && direction === 'pm',
    );
    await Promise.all([
      ...startedTrips.map(({ id }) =>
        queryClient.query(getTripRosterOptions({ path: { trip_id: id } })),
      ),
      ...afternoonTrips.map(({ id }) =>
        queryClient.query(getRiderAbsencesOptions({ path: { trip_id: id } })),
      ),
    ]);
  },
};
