import {
  useSubmitWrite,
  type ClassRosterResponse,
  type MoveStudentsRequest,
  type StudentSummaryResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { useClass, useClasses } from '@chalkline/api-client/classes';
import { moveStudentsWrite } from '@chalkline/api-client/students';
import { Avatar, CheckboxRow, Field, IconBlob, ListGroup, Stack } from '@chalkline/ui';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';

import { FormClassField } from '../../components/forms/FormClassField';
import { FormScreen } from '../../components/forms/FormScreen';
import { RecordLoader } from '../../components/RecordLoader';
import { toggleValue } from '../../components/toggle-value';
import { formatCount } from '../../formatting/counts';
import { useScreenParams } from '../../navigation/screen-definition';

export function MoveStudentsScreen(): ReactNode {
  const { classId } = useScreenParams<'MoveStudents'>();
  return (
    <RecordLoader query={useClass(classId)} title="Move students" subject="the class">
      {(schoolClass) => <MoveForm schoolClass={schoolClass} />}
    </RecordLoader>
  );
}

function MoveForm({ schoolClass }: { schoolClass: ClassRosterResponse }): ReactNode {
  const classes = useClasses().data;
  const moveStudents = useSubmitWrite(moveStudentsWrite);
  const form = useForm<MoveStudentsRequest>({ defaultValues: { classId: '', studentIds: [] } });
  const selectedCount = useWatch({ control: form.control, name: 'studentIds' }).length;

  function submitMove(body: MoveStudentsRequest): Promise<WriteResult> {
    const className = classes?.find(({ id }) => id === body.classId)?.name ?? 'another class';
    const students = schoolClass.students.filter(({ id }) => body.studentIds.includes(id));
    const detail = students.map(({ fullName }) => fullName).join(', ');
    return moveStudents({ body }, { title: `Move to ${className}`, detail });
  }

  return (
    <FormScreen
      title="Move students"
      subtitle={`From ${schoolClass.name}`}
      form={form}
      submitLabel={
        selectedCount > 0 ? `Move ${formatCount(selectedCount, 'student')}` : 'Move students'
      }
      successMessage={`${formatCount(selectedCount, 'student')} moved`}
      onSubmit={submitMove}
    >
      <FormClassField
        control={form.control}
        name="classId"
        rules={{
          required: 'Choose their new class.',
          validate: (classId) => classId !== schoolClass.id || 'Choose a different class.',
        }}
        label="Move to"
        hint="They keep their records, guardians and bus stops."
      />
      <StudentSelection control={form.control} students={schoolClass.students} />
    </FormScreen>
  );
}

interface StudentSelectionProps {
  control: Control<MoveStudentsRequest>;
  students: readonly StudentSummaryResponse[];
}

function StudentSelection({ control, students }: StudentSelectionProps): ReactNode {
  const {
    field: { value: selectedIds, onChange },
    fieldState,
  } = useController({
    control,
    name: 'studentIds',
    rules: { required: 'Choose at least one student.' },
  });
  const areAllSelected = students.every(({ id }) => selectedIds.includes(id));
  return (
    <Stack>
      <Field label="Students" errorMessage={fieldState.error?.message}>
        <ListGroup>
          <CheckboxRow
            title="Whole class"
            detail={formatCount(students.length, 'student')}
            leading={<IconBlob icon={UsersThreeIcon} hue="primary" />}
            isChecked={areAllSelected}
            onToggle={() => onChange(areAllSelected ? [] : students.map(({ id }) => id))}
          />
        </ListGroup>
      </Field>
      <ListGroup>
        {students.map(({ id, fullName }) => (
          <CheckboxRow
            key={id}
            title={fullName}
            leading={<Avatar name={fullName} />}
            isChecked={selectedIds.includes(id)}
            onToggle={() => onChange(toggleValue(selectedIds, id))}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
