import { useHasRole, type StudentResponse } from '@chalkline/api-client';
import { Avatar, IconBlob, IconButton, ListGroup, ListRow, SectionLabel } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';

/** A student's class, bus and guardians. */
export function DetailsSection({ student }: { student: StudentResponse }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          title={student.className}
          detail="Class"
          leading={<IconBlob icon={ChalkboardTeacherIcon} hue="teaching" />}
          onPress={() => navigation.navigate('Class', { id: student.classId })}
        />
        {student.externalId !== null && (
          <ListRow
            title={student.externalId}
            detail="Student ID"
            leading={<IconBlob icon={IdentificationCardIcon} hue="people" />}
          />
        )}
        {student.routeName !== null && (
          <ListRow
            title={student.routeName}
            detail={student.stopName ?? 'No stop yet'}
            leading={<IconBlob icon={BusIcon} hue="transport" />}
          />
        )}
        {student.routeName !== null && student.transportNote !== '' && (
          <ListRow
            title={student.transportNote}
            detail="Note for the driver"
            leading={<IconBlob icon={NoteIcon} hue="warning" />}
          />
        )}
      </ListGroup>
      <SectionLabel label="Guardians" />
      <GuardianList student={student} />
    </>
  );
}

function GuardianList({ student }: { student: StudentResponse }): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <ListGroup>
      {student.guardians.map(({ id, name, email }) => (
        <ListRow
          key={id}
          title={name}
          detail={email ?? undefined}
          leading={<Avatar name={name} />}
          trailing={
            student.isActive && (
              <IconButton
                icon={ChatCircleIcon}
                accessibilityLabel={`Message guardian ${name}`}
                onPress={() => navigation.navigate('GuardianChat', { id })}
              />
            )
          }
        />
      ))}
      {student.guardians.length === 0 && (
        <ListRow
          title="No guardians yet"
          detail={
            isAdmin ? 'Add one so that staff can message home.' : 'Your administrator can add one.'
          }
          leading={<IconBlob icon={UsersIcon} hue="chat" />}
          onPress={
            isAdmin ? () => navigation.navigate('StudentEditor', { id: student.id }) : undefined
          }
        />
      )}
    </ListGroup>
  );
}
