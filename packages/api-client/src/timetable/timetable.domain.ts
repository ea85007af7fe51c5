import { queryClient } from '../cache/query-client';
import type { Domain } from '../domain';
import { getSlotListOptions } from './timetable.queries';
import * as writes from './timetable.writes';

export const timetableDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['listSlots', 'listHolidays', 'listTimetableClasses'],

  async prefetchQueries({ user }) {
    if (user.roles.includes('teacher')) {
      await queryClient.query(getSlotListOptions({ teacherId: user.id }));
    }
  },
};
