import { useSubmitWrite, type ManagedCourseResponse } from '@chalkline/api-client';
import {
  createCourseWrite,
  deleteCourseWrite,
  updateCourseWrite,
  useManagedCourse,
} from '@chalkline/api-client/learning';
import { ListGroup, SwitchRow } from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormActionButton } from '../../../components/forms/FormActionButton';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { requireText } from '../../../components/forms/text-rules';
import { RecordLoader } from '../../../components/RecordLoader';
import { useScreenParams } from '../../../navigation/screen-definition';
import { buildCourseRequest, createCourseValues, summarizeCourse } from './course-form';
import { LessonFields, QuestionFields } from './CourseContentFields';

export function CourseEditorScreen(): ReactNode {
  const { id } = useScreenParams<'CourseEditor'>();
  return id ? <ExistingCourseForm id={id} /> : <CourseForm />;
}

function ExistingCourseForm({ id }: { id: string }): ReactNode {
  return (
    <RecordLoader query={useManagedCourse(id)} title="Edit course" subject="this course">
      {(course) => <CourseForm course={course} />}
    </RecordLoader>
  );
}

function CourseForm({ course }: { course?: ManagedCourseResponse }): ReactNode {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: createCourseValues(course) });
  const { control } = form;
  const { value: isPublished, onChange: setIsPublished } = useController({
    control,
    name: 'isPublished',
  }).field;
  const createCourse = useSubmitWrite(createCourseWrite);
  const updateCourse = useSubmitWrite(updateCourseWrite);
  const deleteCourse = useSubmitWrite(deleteCourseWrite);

  return (
    <FormScreen
      title={course ? 'Edit course' : 'New course'}
      form={form}
      hue="teaching"
      submitLabel="Save course"
      successMessage="Course saved"
      onSubmit={(values) => {
        const [body, summary] = [buildCourseRequest(values), summarizeCourse(values)];
        return course
          ? updateCourse({ path: { course_id: course.id }, body }, summary)
          : createCourse({ body }, summary);
      }}
    >
      <FormTextField
        control={control}
        name="title"
        rules={requireText('Enter a title.')}
        label="Title"
      />
      <FormTextField
        control={control}
        name="description"
        label="Summary"
        hint="Optional."
        multiline
      />
      <FormTextField
        control={control}
        name="passScore"
        rules={{ validate: (text) => /^\d+$/.test(text) || 'Enter a whole number.' }}
        label="Pass score (%)"
        inputMode="numeric"
      />
      <ListGroup>
        <SwitchRow
          title="Published"
          detail="All staff can take a published course."
          value={isPublished}
          onChange={setIsPublished}
        />
      </ListGroup>
      <LessonFields control={control} />
      <QuestionFields control={control} />
      {course && (
        <FormActionButton
          form={form}
          label="Delete course"
          icon={TrashIcon}
          hue="error"
          confirmation={{
            title: 'Delete this course?',
            message: 'Its lessons and quiz will be gone for good.',
          }}
          successMessage="Course deleted"
          submitWrite={() =>
            deleteCourse(
              { path: { course_id: course.id } },
              { title: 'Delete course', detail: course.title },
            )
          }
          onFinish={() => navigation.dispatch(StackActions.popTo('ManagedCourses'))}
        />
      )}
    </FormScreen>
  );
}
