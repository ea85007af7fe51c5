import { useAccount, useSchoolTime, type ClassResponse } from '@chalkline/api-client';
import { useClass } from '@chalkline/api-client/classes';
import { useLessonPlan } from '@chalkline/api-client/lessons';
import {
  Button,
  IconButton,
  Row,
  SegmentedControl,
  spacing,
  Stack,
  targetSize,
  Text,
  Touchable,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { shiftDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { formatWeekRange, getCurrentWeekStart } from '../../formatting/weeks';
import { useScreenParams } from '../../navigation/screen-definition';
import { CopyWeekButton } from './CopyWeekButton';
import { LessonList } from './LessonList';
import { listPlanDays } from './plan-days';
import { WeeklyPlanGrid } from './WeeklyPlanGrid';

const VIEW_OPTIONS = [
  { value: 'daily', label: 'Daily lessons' },
  { value: 'weekly', label: 'Weekly plan' },
];

export function LessonPlanScreen(): ReactNode {
  const { classId } = useScreenParams<'LessonPlan'>();
  return (
    <RecordLoader query={useClass(classId)} title="Lesson Plan" subject="the lesson plan">
      {(schoolClass) => <LessonPlan schoolClass={schoolClass} />}
    </RecordLoader>
  );
}

function LessonPlan({ schoolClass }: { schoolClass: ClassResponse }): ReactNode {
  const navigation = useNavigation();
  const { schoolWeekdays } = useAccount().school;
  const now = useSchoolTime();
  const [view, setView] = useState('daily');
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = shiftDate(getCurrentWeekStart(now, schoolWeekdays), weekOffset * 7);
  const query = useLessonPlan(schoolClass.id, weekStart);
  const days = listPlanDays(weekStart, schoolWeekdays, query.data);
  const dates = days.map(({ date }) => date);

  function openEditor(): void {
    const date = dates.includes(now.date) ? now.date : weekStart;
    navigation.navigate('LessonEditor', { classId: schoolClass.id, date });
  }

  const mainButton =
    view === 'daily' ? (
      <Button label="New lesson" icon={PlusIcon} hue="teaching" onPress={openEditor} />
    ) : (
      <CopyWeekButton schoolClass={schoolClass} weekStart={weekStart} />
    );

  return (
    <Screen
      title={joinDetails('Lesson Plan', schoolClass.name)}
      footer={!schoolClass.isArchived && mainButton}
    >
      <Stack gap="sm" style={styles.controls}>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        <WeekSwitcher dates={dates} weekOffset={weekOffset} onChange={setWeekOffset} />
      </Stack>
      <QueryContent query={query} subject="the lesson plan">
        {({ lessons, cells }) =>
          view === 'daily' ? (
            <LessonList key={weekStart} lessons={lessons} />
          ) : (
            <WeeklyPlanGrid
              key={weekStart}
              schoolClass={schoolClass}
              weekStart={weekStart}
              days={days}
              cells={cells}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

interface WeekSwitcherProps {
  dates: readonly string[];
  weekOffset: number;
  onChange(weekOffset: number): void;
}

function WeekSwitcher({ dates, weekOffset, onChange }: WeekSwitcherProps): ReactNode {
  return (
    <Row>
      <IconButton
        icon={CaretLeftIcon}
        accessibilityLabel="Previous week"
        onPress={() => onChange(weekOffset - 1)}
      />
      <Touchable disabled={weekOffset === 0} onPress={() => onChange(0)} style={styles.week}>
        <Text variant="rowTitle" align="center">
          {formatWeekRange(dates)}
        </Text>
        {weekOffset !== 0 && (
          <Text variant="detail" hue="teaching" align="center">
            Back to this week
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={CaretRightIcon}
        accessibilityLabel="Next week"
        onPress={() => onChange(weekOffset + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  week: { flex: 1, justifyContent: 'center', minHeight: targetSize.small },
});
