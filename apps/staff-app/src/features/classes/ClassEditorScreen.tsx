import {
  useAccount,
  useSubmitWrite,
  type ClassResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { createClassWrite, updateClassWrite, useClass } from '@chalkline/api-client/classes';
import { useStaff } from '@chalkline/api-client/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormStaffField, TEACHING_ROLES } from '../../components/forms/FormStaffField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../navigation/use-open-created-record';
import { ClassActions } from './ClassActions';

type ClassValues = Pick<ClassResponse, 'name' | 'homeroomTeacherId'>;

export function ClassEditorScreen(): ReactNode {
  const params = useScreenParams<'ClassEditor'>();
  return params ? <ExistingClassForm classId={params.id} /> : <ClassForm />;
}

function ExistingClassForm({ classId }: { classId: string }): ReactNode {
  return (
    <RecordLoader query={useClass(classId)} title="Edit class" subject="the class">
      {(schoolClass) => <ClassForm schoolClass={schoolClass} />}
    </RecordLoader>
  );
}

function ClassForm({ schoolClass }: { schoolClass?: ClassResponse }): ReactNode {
  const { user } = useAccount();
  const staff = useStaff().data;
  const createClass = useSubmitWrite(createClassWrite);
  const updateClass = useSubmitWrite(updateClassWrite);
  const openCreatedClass = useOpenCreatedRecord('Class');
  const form = useForm<ClassValues>({
    defaultValues: {
      name: schoolClass?.name ?? '',
      homeroomTeacherId: schoolClass?.homeroomTeacherId ?? user.id,
    },
  });

  function saveClass(body: ClassValues): Promise<WriteResult<ClassResponse>> {
    const teacher = staff?.find(({ id }) => id === body.homeroomTeacherId);
    const summary = { title: 'Class', detail: joinDetails(body.name, teacher?.displayName) };
    return schoolClass
      ? updateClass({ path: { class_id: schoolClass.id }, body }, summary)
      : createClass({ body }, summary);
  }

  return (
    <FormScreen
      title={schoolClass ? 'Edit class' : 'New class'}
      form={form}
      hue="teaching"
      submitLabel="Save class"
      successMessage="Class saved"
      onSubmit={saveClass}
      onFinish={schoolClass ? undefined : openCreatedClass}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText('Enter the class’s name.')}
        label="Class name"
        hint="Such as 5B or Year 7 Oak."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormStaffField
        control={form.control}
        name="homeroomTeacherId"
        label="Homeroom teacher"
        hint="Takes the register and can edit every subject."
        roles={TEACHING_ROLES}
      />
      {schoolClass && <ClassActions schoolClass={schoolClass} form={form} />}
    </FormScreen>
  );
}
