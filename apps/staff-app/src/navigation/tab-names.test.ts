import { expect, test } from '@jest/globals';

import { getTabNames } from './tab-names';

test.each([
  ['driver', 'RouteToday'],
  ['teacher', 'Timetable Classes'],
  ['officer', 'Attendance Duties'],
  ['admin', 'AdminConsole LiveBuses'],
  ['teacher driver', 'RouteToday Classes'],
  ['officer driver', 'RouteToday Attendance'],
  ['admin driver', 'RouteToday AdminConsole'],
  ['teacher officer', 'Attendance Classes'],
  ['teacher admin', 'AdminConsole Classes'],
  ['officer admin', 'AdminConsole Attendance'],
  ['teacher officer driver', 'RouteToday Attendance'],
  ['teacher admin driver', 'RouteToday AdminConsole'],
  ['officer admin driver', 'RouteToday AdminConsole'],
  ['teacher officer admin', 'AdminConsole Attendance'],
  ['teacher officer admin driver', 'RouteToday AdminConsole'],
])('roles "%s" get the role tabs "%s"', (roles, roleTabs) => {
  expect(getTabNames(roles.split(' ')).join(' ')).toBe(`Home ${roleTabs} Chats More`);
});
