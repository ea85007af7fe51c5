import type { SchoolSummaryResponse } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { PaintBrushIcon } from 'phosphor-react-native/src/icons/PaintBrush';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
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
    screenName: 'Duties',
    title: 'Duties',
    description: 'Officers’ rota',
    icon: ShieldCheckIcon,
    hue: 'people',
  },
  {
    screenName: 'ManagedCourses',
    title: 'Courses',
    description: 'Staff training',
    icon: GraduationCapIcon,
    hue: 'teaching',
  },
  {
    screenName: 'Import',
    title: 'Import',
    description: 'From spreadsheets',
    icon: FileArrowUpIcon,
    hue: 'success',
  },
  {
    screenName: 'Branding',
    title: 'Branding',
    description: 'Logo and splash',
    icon: PaintBrushIcon,
    hue: 'chat',
  },
  {
    screenName: 'ParentApp',
    title: 'Parent app',
    description: 'Connection key',
    icon: KeyIcon,
    hue: 'chat',
  },
  {
    screenName: 'Subscription',
    title: 'Subscription',
    description: 'Free or Plus',
    icon: SparkleIcon,
    hue: 'warning',
  },
  {
    screenName: 'SchoolSettings',
    title: 'Settings',
    description: 'Name, time zone and school days',
    icon: GearSixIcon,
    hue: 'neutral',
  },
];
