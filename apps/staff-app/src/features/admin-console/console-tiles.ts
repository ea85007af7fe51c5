import type { SchoolSummaryResponse } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';

import { formatCount } from '../../formatting/counts';
import type { ScreenName } from '../../navigation/screen-definition';

interface ConsoleTile {
  screenName: ScreenName;
  title: string;
  description: string;
  icon: Icon;
  hue: Hue;
  /** Replaces `description` once the school's counts are loaded. */
  formatSummary?(summary: SchoolSummaryResponse): string;
}

/** The Admin Console's tiles, in display order. */
export const CONSOLE_TILES: readonly ConsoleTile[] = [
  {
    screenName: 'Users',
    title: 'Staff',
    description: 'Accounts and roles',
    icon: IdentificationBadgeIcon,
    hue: 'people',
    formatSummary: ({ userCount }) => formatCount(userCount, 'account'),
  },
  {
    screenName: 'Students',
    title: 'Students',
    description: 'With guardians',
    icon: StudentIcon,
    hue: 'people',
    formatSummary: ({ studentCount }) => `${studentCount} enrolled`,
  },
  {
    screenName: 'Classes',
    title: 'Classes',
    description: 'Rosters',
    icon: ChalkboardTeacherIcon,
    hue: 'teaching',
    formatSummary: ({ classCount }) => formatCount(classCount, 'class', 'classes'),
  },
  {
    screenName: 'Subjects',
    title: 'Subjects',
    description: 'What is taught',
    icon: BooksIcon,
    hue: 'teaching',
    formatSummary: ({ subjectCount }) => formatCount(subjectCount, 'subject'),
  },
  {
    screenName: 'TimetableEditor',
    title: 'Timetables',
    description: 'Weekly lessons',
    icon: CalendarDotsIcon,
    hue: 'primary',
    formatSummary: ({ slotCount }) => formatCount(slotCount, 'lesson'),
  },
  {
    screenName: 'BusRoutes',
    title: 'Bus routes',
    description: 'Drivers and stops',
    icon: BusIcon,
    hue: 'transport',
    formatSummary: ({ routeCount }) => formatCount(routeCount, 'route'),
  },
  {
    screenName: 'SchoolSettings',
    title: 'Settings',
    description: 'Name, time zone and school days',
    icon: GearSixIcon,
    hue: 'neutral',
  },
];
