import { queryClient } from '../cache/query-client';
import type { Domain } from '../domain';
import {
  getDriverScheduleOptions,
  getTripRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import * as writes from './trips.writes';

export const tripsDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getDriverSchedule', 'getTripRoster'],

  async prefetchQueries({ user }) {
    if (!user.roles.includes('driver')) {
      return;
    }
    const { trips } = await queryClient.query(getDriverScheduleOptions());
    await Promise.all(
      trips
        .filter(({ status }) => status !== 'planned')
        .map(({ id }) => queryClient.query(getTripRosterOptions({ path: { trip_id: id } }))),
    );
  },
};
