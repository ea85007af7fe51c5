import type { ClassResponse } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';

import type { ScreenName } from '../../navigation/screen-definition';

interface ClassShortcut {
  /** Opened with the params `{ classId }`. Hidden if the user's roles do not allow the screen. */
  screenName: ScreenName;
  title: string;
  icon: Icon;
  hue: Hue;
  /** Defaults to always. */
  isVisible?(schoolClass: ClassResponse): boolean;
}

/** The tiles above a class's roster, in display order. */
export const CLASS_SHORTCUTS: readonly ClassShortcut[] = [
  {
    screenName: 'AttendanceSheet',
    title: 'Attendance',
    icon: ClipboardTextIcon,
    hue: 'people',
    isVisible: ({ isArchived }) => !isArchived,
  },
  {
    screenName: 'Marks',
    title: 'Marks',
    icon: ExamIcon,
    hue: 'teaching',
    isVisible: ({ isTeaching }) => isTeaching,
  },
  {
    screenName: 'LessonPlan',
    title: 'Lesson Plan',
    icon: NotebookIcon,
    hue: 'transport',
    isVisible: ({ isTeaching }) => isTeaching,
  },
  {
    screenName: 'Assignments',
    title: 'Assignments',
    icon: NotePencilIcon,
    hue: 'warning',
    isVisible: ({ isTeaching }) => isTeaching,
  },
  {
    screenName: 'Exams',
    title: 'Exams',
    icon: ListChecksIcon,
    hue: 'teaching',
    isVisible: ({ isTeaching }) => isTeaching,
  },
  {
    screenName: 'OnlineClasses',
    title: 'Online Class',
    icon: VideoCameraIcon,
    hue: 'chat',
    isVisible: ({ isTeaching }) => isTeaching,
  },
  {
    screenName: 'Timetable',
    title: 'Timetable',
    icon: CalendarDotsIcon,
    hue: 'primary',
    isVisible: ({ isArchived }) => !isArchived,
  },
  {
    screenName: 'StudentEditor',
    title: 'New student',
    icon: UserPlusIcon,
    hue: 'people',
    isVisible: ({ isArchived }) => !isArchived,
  },
  {
    screenName: 'MoveStudents',
    title: 'Move students',
    icon: ArrowsLeftRightIcon,
    hue: 'transport',
    isVisible: ({ studentCount }) => studentCount > 0,
  },
];
