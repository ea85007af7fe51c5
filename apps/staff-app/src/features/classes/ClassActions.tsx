import { useSubmitWrite, type ClassResponse } from '@chalkline/api-client';
import { deleteClassWrite, setClassStatusWrite } from '@chalkline/api-client/classes';
import { Banner, Stack } from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { formatCount } from '../../formatting/counts';

interface ClassActionsProps {
  schoolClass: ClassResponse;
  form: { reset(): void };
}

/** Archives, restores or deletes a class from its editor. */
export function ClassActions({
  schoolClass: { id, name, isArchived, studentCount },
  form,
}: ClassActionsProps): ReactNode {
  const navigation = useNavigation();
  const setClassStatus = useSubmitWrite(setClassStatusWrite);
  const deleteClass = useSubmitWrite(deleteClassWrite);
  const path = { class_id: id };
  const statusLabel = isArchived ? 'Restore class' : 'Archive class';

  if (studentCount > 0) {
    return (
      <Banner
        hue="neutral"
        icon={ArchiveIcon}
        message={`To archive or delete ${name}, first move its ${formatCount(studentCount, 'student')}.`}
        onPress={() => navigation.navigate('MoveStudents', { classId: id })}
      />
    );
  }
  return (
    <Stack>
      <FormActionButton
        form={form}
        label={statusLabel}
        icon={isArchived ? ArrowCounterClockwiseIcon : ArchiveIcon}
        hue="teaching"
        confirmation={
          isArchived
            ? { title: `Restore ${name}?`, message: 'It returns with an empty timetable.' }
            : {
                title: `Archive ${name}?`,
                message: 'Its timetable is cleared. Its past records are kept.',
              }
        }
        successMessage={isArchived ? 'Class restored' : 'Class archived'}
        submitWrite={() =>
          setClassStatus(
            { path, body: { isArchived: !isArchived } },
            { title: statusLabel, detail: name },
          )
        }
      />
      {!isArchived && (
        <FormActionButton
          form={form}
          label="Delete class"
          icon={TrashIcon}
          hue="error"
          confirmation={{
            title: `Delete ${name}?`,
            message: 'Its timetable is deleted too. A class with past records is archived instead.',
          }}
          successMessage="Class removed"
          submitWrite={() => deleteClass({ path }, { title: 'Delete class', detail: name })}
          // Closes the editor and the class's screen below it.
          onFinish={() => navigation.dispatch(StackActions.pop(2))}
        />
      )}
    </Stack>
  );
}
