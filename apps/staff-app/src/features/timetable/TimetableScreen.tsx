import { refetchActiveQueries, useAccount, useHasRole, useSchoolTime } from '@chalkline/api-client';
import { useHolidays, useSlots, useTimetableClasses } from '@chalkline/api-client/timetable';
import {
  Button,
  IconButton,
  Row,
  SegmentedControl,
  spacing,
  Stack,
  StateCard,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoClassesCard } from '../../components/NoClassesCard';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { shiftDate } from '../../formatting/dates';
import { formatWeekRange, getCurrentWeekStart, listDates } from '../../formatting/weeks';
import { useScreenParams } from '../../navigation/screen-definition';
import { ClassSwitcher } from './ClassSwitcher';
import { buildDays, listVisibleWeekdays } from './timetable-days';
import { useTimetableSelection, type TimetableSelection } from './use-timetable-selection';
import { WeekAgenda } from './WeekAgenda';

export function TimetableScreen(): ReactNode {
  const navigation = useNavigation();
  const { user, school } = useAccount();
  const isAdmin = useHasRole('admin');
  const now = useSchoolTime();
  const [weekOffset, setWeekOffset] = useState(0);

  const classesQuery = useTimetableClasses();
  const selection = useTimetableSelection(
    classesQuery.data ?? [],
    useScreenParams<'Timetable'>()?.classId,
  );
  const { view, schoolClass } = selection;
  const slotsQuery = useSlots(schoolClass ? { classId: schoolClass.id } : { teacherId: user.id });

  const slots = slotsQuery.data ?? [];
  const weekdays = listVisibleWeekdays(school.schoolWeekdays, slots);
  const dates = listDates(shiftDate(getCurrentWeekStart(now, weekdays), weekOffset * 7), 7);
  const days = buildDays(dates, slots, useHolidays(dates)).filter(({ weekday }) =>
    weekdays.includes(weekday),
  );
  const isClassMissing = view !== 'myLessons' && !schoolClass;

  return (
    <Screen
      title="Timetable"
      subtitle={formatWeekRange(days.map(({ date }) => date))}
      actions={
        <>
          <IconButton
            icon={CaretLeftIcon}
            accessibilityLabel="Previous week"
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <IconButton
            icon={CaretRightIcon}
            accessibilityLabel="Next week"
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </>
      }
      footer={
        weekOffset !== 0 && (
          <Button
            label="Back to this week"
            variant="tonal"
            size="small"
            onPress={() => setWeekOffset(0)}
          />
        )
      }
    >
      <Stack gap="sm" style={styles.controls}>
        {selection.viewOptions.length > 0 && (
          <SegmentedControl
            options={selection.viewOptions}
            value={view}
            onChange={selection.selectView}
          />
        )}
        {schoolClass && (
          <Row gap="sm">
            <ClassSwitcher
              classes={selection.classes}
              schoolClass={schoolClass}
              onSelect={selection.selectClass}
            />
            {isAdmin && (
              <IconButton
                icon={PencilSimpleIcon}
                accessibilityLabel="Edit timetable"
                onPress={() => navigation.navigate('TimetableEditor', { classId: schoolClass.id })}
              />
            )}
          </Row>
        )}
      </Stack>
      <QueryContent<unknown>
        query={isClassMissing ? classesQuery : slotsQuery}
        subject="the timetable"
      >
        {() =>
          isClassMissing || slots.length === 0 ? (
            <ScrollContent onRefresh={refetchActiveQueries}>
              <EmptyTimetableCard selection={selection} />
            </ScrollContent>
          ) : (
            // The key resets the scroll position and the selected day.
            <WeekAgenda
              key={`${dates[0]}/${schoolClass?.id}`}
              days={days}
              isClassView={schoolClass !== undefined}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function EmptyTimetableCard({
  selection: { view, schoolClass },
}: {
  selection: TimetableSelection;
}): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  if (view === 'allClasses' && !schoolClass) {
    return <NoClassesCard />;
  }
  if (view === 'myClass' && !schoolClass) {
    return (
      <StateCard
        icon={HouseLineIcon}
        hue="people"
        title="No homeroom class"
        message="A class shows here when you are its homeroom teacher."
      />
    );
  }
  const openEditor = (): void =>
    navigation.navigate('TimetableEditor', { classId: schoolClass?.id });
  return (
    <StateCard
      icon={CalendarDotsIcon}
      hue="primary"
      title="No lessons yet"
      message={
        isAdmin
          ? 'Lessons repeat every week once you add them.'
          : 'Your administrator sets the timetable.'
      }
      action={isAdmin ? { label: 'Add lessons', icon: PlusIcon, onPress: openEditor } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
