import { updateQueryData, type OperationId } from '../cache/query-client';
import * as api from '../generated';
import { getCourseOptions, getManagedCourseOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const PROGRESS_QUERIES: OperationId[] = [
  'listCourses',
  'listCertificates',
  'listBadges',
  'listManagedCourses',
  'listStaffProgress',
];

export const completeCourseLessonWrite = defineWrite({
  operationId: 'completeCourseLesson',
  sendRequest: (variables: WriteVariables<api.CompleteCourseLessonData>, options) =>
    api.completeCourseLesson({ ...variables, ...options }),
  updateCache: (step, { path }) => cacheStep(path.course_id, step),
  invalidates: PROGRESS_QUERIES,
});

export const submitQuizWrite = defineWrite({
  operationId: 'submitQuiz',
  sendRequest: (variables: WriteVariables<api.SubmitQuizData>, options) =>
    api.submitQuiz({ ...variables, ...options }),
  updateCache: ({ step }, { path }) => cacheStep(path.course_id, step),
  invalidates: PROGRESS_QUERIES,
});

export const createCourseWrite = defineWrite({
  operationId: 'createCourse',
  sendRequest: (variables: WriteVariables<api.CreateCourseData>, options) =>
    api.createCourse({ ...variables, ...options }),
  invalidates: ['listCourses', 'listManagedCourses'],
});

export const updateCourseWrite = defineWrite({
  operationId: 'updateCourse',
  sendRequest: (variables: WriteVariables<api.UpdateCourseData>, options) =>
    api.updateCourse({ ...variables, ...options }),
  updateCache: (course, { path }) =>
    updateQueryData(getManagedCourseOptions({ path }).queryKey, () => course),
  invalidates: [...PROGRESS_QUERIES, 'getCourse'],
});

export const deleteCourseWrite = defineWrite({
  operationId: 'deleteCourse',
  sendRequest: (variables: WriteVariables<api.DeleteCourseData>, options) =>
    api.deleteCourse({ ...variables, ...options }),
  invalidates: ['listCourses', 'listManagedCourses'],
});

export const awardCertificateWrite = defineWrite({
  operationId: 'awardCertificate',
  sendRequest: (variables: WriteVariables<api.AwardCertificateData>, options) =>
    api.awardCertificate({ ...variables, ...options }),
  invalidates: ['listCertificates'],
});

function cacheStep(
  courseId: string,
  { progress, certificateId }: api.CourseStepResponse,
): Promise<void> {
  return updateQueryData(
    getCourseOptions({ path: { course_id: courseId } }).queryKey,
    (data) => data && { ...data, progress, certificateId },
  );
}
