import { useSubmitWrite, type StudentResponse, type WriteResult } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import {
  createStudentWrite,
  setStudentStatusWrite,
  updateStudentWrite,
  useStudent,
} from '@chalkline/api-client/students';
import { FieldGroup } from '@chalkline/ui';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormClassField } from '../../components/forms/FormClassField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { NoClassesCard } from '../../components/NoClassesCard';
import { RecordLoader } from '../../components/RecordLoader';
import { useScreenParams } from '../../navigation/screen-definition';
import { GuardianFields } from './GuardianFields';
import {
  createStudentRequest,
  createStudentValues,
  summarizeStudent,
  type StudentValues,
} from './student-values';
import { TransportFields } from './TransportFields';

export function StudentEditorScreen(): ReactNode {
  const { id, classId } = useScreenParams<'StudentEditor'>() ?? {};
  return id ? <ExistingStudentForm studentId={id} /> : <StudentForm classId={classId} />;
}

function ExistingStudentForm({ studentId }: { studentId: string }): ReactNode {
  return (
    <RecordLoader query={useStudent(studentId)} title="Edit student" subject="the student">
      {(student) => <StudentForm student={student} />}
    </RecordLoader>
  );
}

function StudentForm({
  student,
  classId,
}: {
  student?: StudentResponse;
  classId?: string;
}): ReactNode {
  const createStudent = useSubmitWrite(createStudentWrite);
  const updateStudent = useSubmitWrite(updateStudentWrite);
  const hasNoClasses = useClasses().data?.length === 0;
  const form = useForm({ defaultValues: createStudentValues(student ?? { classId }) });

  function saveStudent(values: StudentValues): Promise<WriteResult> {
    const body = createStudentRequest(values);
    const summary = summarizeStudent(values);
    return student
      ? updateStudent({ path: { student_id: student.id }, body }, summary)
      : createStudent({ body }, summary);
  }

  return (
    <FormScreen
      title={student ? 'Edit student' : 'New student'}
      form={form}
      hue="people"
      submitLabel="Save student"
      successMessage="Student saved"
      onSubmit={saveStudent}
    >
      {hasNoClasses && <NoClassesCard />}
      <FieldGroup title="Student" icon={StudentIcon} hue="people">
        <FormTextField
          control={form.control}
          name="fullName"
          rules={requireText('Enter the student’s name.')}
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormClassField
          control={form.control}
          name="classId"
          rules={{ required: 'Choose a class.' }}
          label="Class"
        />
        <FormTextField
          control={form.control}
          name="externalId"
          label="Student ID"
          hint="Optional. The number in your school’s own records."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldGroup>
      <TransportFields form={form} />
      <GuardianFields control={form.control} />
      {student && <StatusButton student={student} form={form} />}
    </FormScreen>
  );
}

function StatusButton({
  student: { id, fullName, isActive },
  form,
}: {
  student: StudentResponse;
  form: UseFormReturn<StudentValues>;
}): ReactNode {
  const setStudentStatus = useSubmitWrite(setStudentStatusWrite);
  const label = isActive ? 'Withdraw student' : 'Re-enrol student';
  return (
    <FormActionButton
      form={form}
      label={label}
      icon={isActive ? UserMinusIcon : UserPlusIcon}
      hue={isActive ? 'error' : 'success'}
      confirmation={
        isActive
          ? {
              title: `Withdraw ${fullName}?`,
              message: 'They leave their class list and their bus. Their records are kept.',
            }
          : {
              title: `Re-enrol ${fullName}?`,
              message:
                'They return to their class list and their bus. Save any other changes first.',
            }
      }
      successMessage={isActive ? 'Student withdrawn' : 'Student re-enrolled'}
      submitWrite={() =>
        setStudentStatus(
          { path: { student_id: id }, body: { isActive: !isActive } },
          { title: label, detail: fullName },
        )
      }
    />
  );
}
