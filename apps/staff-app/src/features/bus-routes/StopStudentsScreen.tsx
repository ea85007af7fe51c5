import {
  useSubmitWrite,
  type RouteResponse,
  type StudentSummaryResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { assignStopStudentsWrite, useBusRoute } from '@chalkline/api-client/bus-routes';
import { Button, IconBlob, IconButton, ListGroup, ListRow, Sheet, Text } from '@chalkline/ui';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { RecordLoader } from '../../components/RecordLoader';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { StudentSearch } from './StudentSearch';

interface AssignmentValues {
  students: StudentSummaryResponse[];
}

export function StopStudentsScreen(): ReactNode {
  const { routeId } = useScreenParams<'StopStudents'>();
  return (
    <RecordLoader query={useBusRoute(routeId)} title="Assign students" subject="the route">
      {(route) => <AssignmentForm route={route} />}
    </RecordLoader>
  );
}

function AssignmentForm({ route }: { route: RouteResponse }): ReactNode {
  const { stopId, stopName } = useScreenParams<'StopStudents'>();
  const assignStudents = useSubmitWrite(assignStopStudentsWrite);
  // The request holds the difference from this list, so it keeps a colleague's concurrent changes.
  const [initialStudents] = useState(() =>
    route.students.filter((student) => student.stopId === stopId),
  );
  const [isSearchOpen, setIsSearchOpen] = useState(initialStudents.length === 0);
  const form = useForm<AssignmentValues>({ defaultValues: { students: initialStudents } });
  const { value: selectedStudents, onChange } = useController({
    control: form.control,
    name: 'students',
  }).field;
  const selectedIds = selectedStudents.map(({ id }) => id);

  function toggleStudent(student: StudentSummaryResponse): void {
    onChange(
      selectedIds.includes(student.id)
        ? excludeStudents(selectedStudents, [student])
        : [...selectedStudents, student],
    );
  }

  function saveAssignment({ students }: AssignmentValues): Promise<WriteResult> {
    const body = {
      addedStudentIds: excludeStudents(students, initialStudents).map(({ id }) => id),
      removedStudentIds: excludeStudents(initialStudents, students).map(({ id }) => id),
    };
    const detail = students.map(({ fullName }) => fullName).join(', ') || 'Nobody';
    return assignStudents(
      { path: { stop_id: stopId }, body },
      { title: `Students at ${stopName}`, detail },
    );
  }

  return (
    <FormScreen
      title={stopName}
      subtitle={joinDetails(route.name, formatCount(selectedIds.length, 'student'))}
      form={form}
      hue="transport"
      submitLabel="Save students"
      successMessage="Students saved"
      onSubmit={saveAssignment}
    >
      <ListGroup>
        <ListRow
          title="Add students"
          detail="Search the whole school"
          leading={<IconBlob icon={UserPlusIcon} hue="transport" />}
          onPress={() => setIsSearchOpen(true)}
        />
        {selectedStudents.map((student) => (
          <ListRow
            key={student.id}
            title={student.fullName}
            detail={student.className}
            trailing={
              <IconButton
                icon={XIcon}
                accessibilityLabel={`Remove ${student.fullName}`}
                onPress={() => toggleStudent(student)}
              />
            }
          />
        ))}
      </ListGroup>
      <Text variant="detail">
        A student you add leaves their previous stop. A student you remove no longer takes the bus.
      </Text>
      {isSearchOpen && (
        <Sheet
          title="Add students"
          message={`${formatCount(selectedIds.length, 'student')} at ${stopName}`}
          isFullHeight
          onDismiss={() => setIsSearchOpen(false)}
          footer={<Button label="Done" hue="transport" onPress={() => setIsSearchOpen(false)} />}
        >
          <StudentSearch selectedIds={selectedIds} onToggle={toggleStudent} />
        </Sheet>
      )}
    </FormScreen>
  );
}

function excludeStudents(
  students: readonly StudentSummaryResponse[],
  excludedStudents: readonly StudentSummaryResponse[],
): StudentSummaryResponse[] {
  return students.filter((student) => !excludedStudents.some(({ id }) => id === student.id));
}
