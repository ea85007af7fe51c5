import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { AttendanceScreen } from './AttendanceScreen';
import { AttendanceSheetScreen } from './AttendanceSheetScreen';
import { LateArrivalScreen } from './LateArrivalScreen';

declare global {
  interface ScreenParams {
    Attendance: undefined;
    /** Defaults to today's gate sheet. A deep link gives both values as `id`: `<classId>_<date>`. */
    AttendanceSheet: { classId?: string; date?: string; id?: string };
    LateArrival: undefined;
  }
}

const READER_ROLES = ['teacher', 'officer', 'admin'] as const;

export const attendanceScreens: ScreenDefinition[] = [
  {
    name: 'Attendance',
    component: AttendanceScreen,
    roles: READER_ROLES,
    entry: {
      title: 'Attendance',
      description: 'Registers, and who is absent or late',
      icon: ClipboardTextIcon,
      hue: 'people',
      section: 'School',
    },
  },
  {
    name: 'AttendanceSheet',
    component: AttendanceSheetScreen,
    roles: READER_ROLES,
    deepLink: 'attendance',
  },
  { name: 'LateArrival', component: LateArrivalScreen, roles: ['officer', 'admin'] },
];
