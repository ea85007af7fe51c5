import { refetchActiveQueries, useAccount, type SlotResponse } from '@chalkline/api-client';
import { useSlots, useTimetableClasses } from '@chalkline/api-client/timetable';
import { Button, ListGroup, ListRow, Row, SectionLabel } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { NoClassesCard } from '../../components/NoClassesCard';
import { QueryContent } from '../../components/QueryContent';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SubjectBlob } from '../../components/SubjectBlob';
import { joinDetails } from '../../formatting/details';
import { formatWeekday } from '../../formatting/weekdays';
import { useScreenParams } from '../../navigation/screen-definition';
import { ClassSwitcher } from './ClassSwitcher';
import { formatTimeRange } from './clock-time';
import { proposeSlotValues } from './slot-values';
import { listVisibleWeekdays } from './timetable-days';

export function TimetableEditorScreen(): ReactNode {
  const [classId, setClassId] = useState(useScreenParams<'TimetableEditor'>()?.classId);
  const query = useTimetableClasses();
  const schoolClass = query.data?.find(({ id }) => id === classId) ?? query.data?.[0];

  return (
    <Screen title="Edit timetable" subtitle="Lessons repeat every week">
      <QueryContent query={query} subject="the classes">
        {(classes) => (
          <ScrollContent onRefresh={refetchActiveQueries}>
            {schoolClass ? (
              <>
                <Row>
                  <ClassSwitcher
                    classes={classes}
                    schoolClass={schoolClass}
                    onSelect={setClassId}
                  />
                </Row>
                <ClassSlots classId={schoolClass.id} />
              </>
            ) : (
              <NoClassesCard />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function ClassSlots({ classId }: { classId: string }): ReactNode {
  const { schoolWeekdays } = useAccount().school;
  const query = useSlots({ classId });
  const slots = query.data;
  if (!slots) {
    return <QueryPlaceholder query={query} subject="the timetable" />;
  }
  return listVisibleWeekdays(schoolWeekdays, slots).map((weekday) => (
    <WeekdaySlots
      key={weekday}
      classId={classId}
      weekday={weekday}
      slots={slots.filter((slot) => slot.weekday === weekday)}
    />
  ));
}

interface WeekdaySlotsProps {
  classId: string;
  weekday: number;
  slots: readonly SlotResponse[];
}

function WeekdaySlots({ classId, weekday, slots }: WeekdaySlotsProps): ReactNode {
  const navigation = useNavigation();
  const teacherId = useAccount().user.id;

  function addSlot(): void {
    navigation.navigate('SlotEditor', {
      initialValues: proposeSlotValues(slots, { classId, teacherId, weekday }),
    });
  }

  return (
    <>
      <SectionLabel label={formatWeekday(weekday)} />
      <ListGroup>
        {slots.map((slot) => (
          <ListRow
            key={slot.id}
            title={slot.subject}
            detail={joinDetails(formatTimeRange(slot), slot.teacherName, slot.room)}
            leading={<SubjectBlob subject={slot.subject} />}
            onPress={() => navigation.navigate('SlotEditor', { id: slot.id })}
          />
        ))}
        <Button
          label="Add a lesson"
          accessibilityLabel={`Add a lesson on ${formatWeekday(weekday)}`}
          icon={PlusIcon}
          variant="text"
          onPress={addSlot}
        />
      </ListGroup>
    </>
  );
}
