import type { SchoolSummaryResponse } from '@chalkline/api-client';
import type { Icon } from '@chalkline/ui';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';

import type { ScreenName } from '../../navigation/screen-definition';

export interface SetupStep {
  title: string;
  detail: string;
  icon: Icon;
  screenName: ScreenName;
  isDone: boolean;
  /** An optional step does not keep the checklist on screen. */
  isOptional?: boolean;
}

export function isSetupComplete(steps: readonly SetupStep[]): boolean {
  return steps.every(({ isDone, isOptional }) => isDone || isOptional);
}

export function formatSetupProgress(steps: readonly SetupStep[]): string {
  return `${steps.filter(({ isDone }) => isDone).length} of ${steps.length} done`;
}

export function listSetupSteps(summary: SchoolSummaryResponse): SetupStep[] {
  const hasClass = summary.classCount > 0;
  return [
    {
      title: 'Add your staff',
      detail: 'Teachers, drivers and officers',
      icon: IdentificationBadgeIcon,
      screenName: 'UserEditor',
      isDone: summary.userCount > 1,
    },
    {
      title: 'Create a class',
      detail: 'With its homeroom teacher',
      icon: ChalkboardTeacherIcon,
      screenName: 'ClassEditor',
      isDone: hasClass,
    },
    {
      title: 'Add students',
      detail: hasClass ? 'With their guardians' : 'Needs a class first',
      icon: StudentIcon,
      screenName: hasClass ? 'StudentEditor' : 'ClassEditor',
      isDone: summary.studentCount > 0,
    },
    {
      title: 'Build the timetable',
      detail: hasClass ? 'The weekly lessons of each class' : 'Needs a class first',
      icon: CalendarDotsIcon,
      screenName: 'TimetableEditor',
      isDone: summary.slotCount > 0,
    },
    {
      title: 'Plan a bus route',
      detail: 'If your school runs buses',
      icon: BusIcon,
      screenName: 'BusRouteEditor',
      isDone: summary.routeCount > 0,
      isOptional: true,
    },
  ];
}
