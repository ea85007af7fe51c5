import type { SchoolSummaryResponse } from '@chalkline/api-client';
import {
  brandColors,
  Hero,
  IconBlob,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Stack,
  Text,
  type Icon,
} from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import type { ScreenName } from '../../navigation/screen-definition';

interface SetupStep {
  title: string;
  detail: string;
  icon: Icon;
  screenName: ScreenName;
  isDone: boolean;
  /** An optional step does not keep the checklist on screen. */
  isOptional?: boolean;
}

/** The first steps of a new school. Renders nothing once the required ones are done. */
export function SetupChecklist({ summary }: { summary: SchoolSummaryResponse }): ReactNode {
  const navigation = useNavigation();
  const steps = listSetupSteps(summary);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (steps.every(({ isDone, isOptional }) => isDone || isOptional)) {
    return null;
  }

  return (
    <>
      <Hero>
        <Stack gap="xs" align="flex-start">
          <Pill hue="hero" icon={ListChecksIcon} label={`${doneCount} of ${steps.length} done`} />
          <Text variant="title" role="heading" color={brandColors.onHero}>
            Set up your school
          </Text>
          <Text color={brandColors.onHero}>
            A few steps, and your staff can start their day here.
          </Text>
        </Stack>
      </Hero>
      <ListGroup>
        {steps.map(({ title, detail, icon, screenName, isDone }) => (
          <ListRow
            key={title}
            title={title}
            detail={isDone ? 'Done' : detail}
            leading={
              <IconBlob
                icon={isDone ? CheckCircleIcon : icon}
                hue={isDone ? 'success' : 'primary'}
              />
            }
            onPress={() => navigation.dispatch(CommonActions.navigate(screenName))}
          />
        ))}
      </ListGroup>
      <SectionLabel label="Manage" />
    </>
  );
}

function listSetupSteps(summary: SchoolSummaryResponse): SetupStep[] {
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
