import type { ManagedCourseResponse, SaveCourseRequest, WriteSummary } from '@chalkline/api-client';

import type { Choices } from '../../../components/questions/choices';

export interface CourseFormValues {
  title: string;
  description: string;
  passScore: string;
  isPublished: boolean;
  /** `lessonId`, because `useFieldArray` reserves `id`. */
  lessons: { lessonId: string | null; title: string; body: string }[];
  questions: { text: string; choices: Choices }[];
}

export function createCourseValues(course?: ManagedCourseResponse): CourseFormValues {
  const {
    title = '',
    description = '',
    passScore = 75,
    isPublished = false,
    lessons = [],
    questions = [],
  } = course ?? {};
  return {
    title,
    description,
    passScore: String(passScore),
    isPublished,
    lessons: lessons.map(({ id, ...lesson }) => ({ lessonId: id, ...lesson })),
    questions: questions.map(({ text, ...choices }) => ({ text, choices })),
  };
}

export function buildCourseRequest(values: CourseFormValues): SaveCourseRequest {
  return {
    ...values,
    passScore: Number(values.passScore),
    lessons: values.lessons.map(({ lessonId, title, body }) => ({ id: lessonId, title, body })),
    questions: values.questions.map(({ text, choices }) => ({ text, ...choices })),
  };
}

export function summarizeCourse({
  title,
  description,
  lessons,
  questions,
}: CourseFormValues): WriteSummary {
  const paragraphs = [
    description,
    ...lessons.map((lesson) => `${lesson.title}\n${lesson.body}`),
    ...questions.map(({ text, choices }) => [text, ...choices.options].join('\n')),
  ];
  return { title: `Course: ${title}`, detail: paragraphs.join('\n\n').trim() };
}
