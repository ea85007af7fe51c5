import {
  refetchActiveQueries,
  useSchoolTime,
  type ClassResponse,
  type PlanCellResponse,
} from '@chalkline/api-client';
import { canWriteSubject, listClassSubjects } from '@chalkline/api-client/classes';
import { useSlots } from '@chalkline/api-client/timetable';
import { Row, spacing, Stack, StateCard, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollContent } from '../../components/ScrollContent';
import { StickyGrid, StickyGridRow, type GridSizes } from '../../components/StickyGrid';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatShortWeekday, formatWeekday } from '../../formatting/weekdays';
import type { PlanDay } from './plan-days';
import { PlanCell } from './PlanCell';

const GRID_SIZES: GridSizes = {
  minLeadingWidth: 48,
  minColumnWidth: 112,
  maxColumnWidth: 400,
  overflowWidth: 16,
};

interface WeeklyPlanGridProps {
  schoolClass: ClassResponse;
  weekStart: string;
  days: readonly PlanDay[];
  cells: readonly PlanCellResponse[];
}

/** A row for each day and a column for each subject, with the user's own subjects first. */
export function WeeklyPlanGrid({
  schoolClass,
  weekStart,
  days,
  cells,
}: WeeklyPlanGridProps): ReactNode {
  const navigation = useNavigation();
  const slots = useSlots({ classId: schoolClass.id }).data ?? [];
  const currentSubjects = listClassSubjects(schoolClass, cells);
  // The initial order is kept, so that saving a subject's first cell does not move its column.
  const [initialSubjects] = useState(currentSubjects);
  const subjects = [...new Set([...initialSubjects, ...currentSubjects])];

  function renderCell(day: PlanDay, subject: string): ReactElement {
    const isThisCell = (item: { weekday: number; subject: string }): boolean =>
      item.weekday === day.weekday && item.subject === subject;
    const openEditor = (): void =>
      navigation.navigate('PlanCellEditor', {
        ...day,
        classId: schoolClass.id,
        weekStart,
        subject,
      });
    return (
      <PlanCell
        key={subject}
        label={`${subject}, ${formatWeekday(day.weekday)}`}
        text={cells.find(isThisCell)?.text}
        startTime={slots.find(isThisCell)?.start}
        onEdit={canWriteSubject(schoolClass, subject) ? openEditor : undefined}
      />
    );
  }

  if (subjects.length === 0) {
    return (
      <ScrollContent onRefresh={refetchActiveQueries}>
        <StateCard
          icon={CalendarDotsIcon}
          hue="teaching"
          title="No subjects yet"
          message="The plan has a column for each subject on this class’s timetable."
        />
      </ScrollContent>
    );
  }
  return (
    <StickyGrid
      items={days}
      getKey={({ date }) => date}
      columnCount={subjects.length}
      sizes={GRID_SIZES}
      onRefresh={refetchActiveQueries}
      header={<HeaderRow subjects={subjects} />}
      renderRow={(day) => (
        <StickyGridRow leading={<DayLabel day={day} />}>
          {subjects.map((subject) => renderCell(day, subject))}
        </StickyGridRow>
      )}
    />
  );
}

function HeaderRow({ subjects }: { subjects: readonly string[] }): ReactNode {
  return (
    <StickyGridRow leading={null}>
      {subjects.map((subject) => (
        <Row key={subject} gap="xs" style={styles.subject}>
          <SubjectBlob subject={subject} size={22} />
          <Stack isFlexible>
            <Text variant="label" numberOfLines={2}>
              {subject}
            </Text>
          </Stack>
        </Row>
      ))}
    </StickyGridRow>
  );
}

function DayLabel({ day }: { day: PlanDay }): ReactNode {
  const hue = useSchoolTime().date === day.date ? 'teaching' : 'neutral';
  return (
    <>
      <Text variant="label" hue={hue} numberOfLines={1} adjustsFontSizeToFit>
        {formatShortWeekday(day.weekday)}
      </Text>
      <Text variant="section" hue={hue} numberOfLines={1} adjustsFontSizeToFit>
        {Number(day.date.slice(-2))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  subject: { paddingVertical: spacing.xs },
});
