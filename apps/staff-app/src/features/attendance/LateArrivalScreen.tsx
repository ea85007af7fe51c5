import { useSchoolTime, type AttendanceStudentResponse } from '@chalkline/api-client';
import {
  isLateAllowed,
  queueLateArrival,
  useAttendanceRoster,
} from '@chalkline/api-client/attendance';
import { Avatar, ListRow, StateCard, useConfirmation, useToast } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { STORAGE_FAILURE_MESSAGE } from '../../components/use-write-action';

export function LateArrivalScreen(): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const now = useSchoolTime();
  const { data: roster, error, refetch } = useAttendanceRoster();
  const classesById = new Map(roster?.classes.map((rosterClass) => [rosterClass.id, rosterClass]));
  const students = roster?.students.map((student) => ({ id: student.studentId, student }));

  function recordArrival(student: AttendanceStudentResponse): void {
    queueLateArrival(student, now, {
      title: `${student.fullName}: Late`,
      detail: `Arrived at ${now.time}`,
    }).then(
      () => {
        showToast(`${student.fullName} is marked late`);
        navigation.goBack();
      },
      () => showToast(STORAGE_FAILURE_MESSAGE),
    );
  }

  function confirmArrival(student: AttendanceStudentResponse): void {
    const firstStart = classesById.get(student.classId)?.firstStarts[now.weekday - 1] ?? null;
    if (!isLateAllowed(now.date, firstStart, now)) {
      showToast(`${student.fullName} is on time. The first lesson starts at ${firstStart}.`);
      return;
    }
    requestConfirmation({
      title: `Has ${student.fullName} just arrived?`,
      message: 'The class and gate registers will say Late.',
      icon: ClockIcon,
      hue: 'warning',
      confirmLabel: 'Mark late',
      onConfirm: () => recordArrival(student),
    });
  }

  return (
    <Screen title="Record late arrival" subtitle="Who has just come in?">
      <SearchableList
        query={{ data: students, error, refetch }}
        subject="the students"
        searchLabel="Search students"
        getSearchText={({ student }) => student.fullName}
        renderRow={({ student }) => (
          <ListRow
            title={student.fullName}
            detail={classesById.get(student.classId)?.name}
            leading={<Avatar name={student.fullName} />}
            onPress={() => confirmArrival(student)}
          />
        )}
        emptyState={
          <StateCard
            icon={StudentIcon}
            hue="people"
            title="No students yet"
            message="Your administrator adds students."
          />
        }
      />
    </Screen>
  );
}
