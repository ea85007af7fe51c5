import { matchQuery } from '@tanstack/react-query';

import { getOperationKey, queryClient } from '../cache/query-client';
import { convertToSchoolTime, getCurrentTimestamp } from '../clock/clock';
import type { Domain } from '../domain';
import {
  getAttendanceOverviewOptions,
  getAttendanceRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import * as writes from './attendance.writes';

export const attendanceDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getAttendanceRoster', 'getAttendanceOverview', 'getAttendanceSheet'],

  async prefetchQueries({ user, school }) {
    if (user.roles.every((role) => role === 'driver')) {
      return;
    }
    const { date } = convertToSchoolTime(getCurrentTimestamp(), school.utcOffsetMinutes);
    // Two weeks of gate sheets would fill most of Android's 6 MB of AsyncStorage.
    queryClient.removeQueries({
      queryKey: getOperationKey('getAttendanceSheet'),
      type: 'inactive',
      predicate: (query) => !matchQuery({ queryKey: [{ path: { date } }] }, query),
    });
    await Promise.all([
      queryClient.query(getAttendanceRosterOptions()),
      queryClient.query(getAttendanceOverviewOptions({ path: { date } })),
    ]);
  },
};
