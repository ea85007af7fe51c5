import type { Role } from '@chalkline/api-client';

/** In order of priority. A user with several roles gets the main tabs of the first two. */
const ROLE_TABS: readonly { role: Role; mainTab: string; tabs: readonly string[] }[] = [
  { role: 'driver', mainTab: 'RouteToday', tabs: ['RouteToday'] },
  { role: 'admin', mainTab: 'AdminConsole', tabs: ['AdminConsole', 'LiveBuses'] },
  { role: 'officer', mainTab: 'Attendance', tabs: ['Attendance', 'Duties'] },
  { role: 'teacher', mainTab: 'Classes', tabs: ['Timetable', 'Classes'] },
];

/** Returns the route names of the tab bar, from left to right. */
export function getTabNames(roles: readonly Role[]): string[] {
  const matches = ROLE_TABS.filter(({ role }) => roles.includes(role));
  const roleTabs = matches.flatMap(({ mainTab, tabs }) => (matches.length > 1 ? mainTab : tabs));
  return ['Home', ...roleTabs.slice(0, 2), 'Chats', 'More'];
}
