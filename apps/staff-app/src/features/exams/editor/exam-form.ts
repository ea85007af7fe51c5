import type { ExamRequest, ExamResponse, QuestionType, WriteSummary } from '@chalkline/api-client';
import { findScoreError, parseScore } from '@chalkline/api-client/marks';

import { EMPTY_CHOICES, type Choices } from '../../../components/questions/choices';
import { shiftDate } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/details';
import { createLocalTimestamp, formatLongTimestamp } from '../../../formatting/timestamps';

const MAX_QUESTION_POINTS = 100;

interface QuestionValues {
  type: QuestionType;
  text: string;
  points: string;
  /** Ignored for a short-answer question. */
  choices: Choices;
}

export interface ExamValues extends Omit<ExamRequest, 'durationMin' | 'questions'> {
  durationMin: string;
  questions: QuestionValues[];
}

export function createEmptyValues(classId: string, today: string): ExamValues {
  return {
    title: '',
    classId,
    subject: '',
    durationMin: '30',
    questions: [],
    ...createDefaultWindow(today),
  };
}

export function createExamValues(exam: ExamResponse): ExamValues {
  const { title, classId, subject, opensAt, closesAt } = exam;
  const questions = exam.questions.map(({ type, text, points, options, correctIndex }) => ({
    type,
    text,
    points: String(points),
    choices: correctIndex === null ? EMPTY_CHOICES : { options, correctIndex },
  }));
  return {
    title,
    classId,
    subject,
    opensAt,
    closesAt,
    durationMin: String(exam.durationMin),
    questions,
  };
}

export function createCopyValues(exam: ExamResponse, today: string): ExamValues {
  return {
    ...createExamValues(exam),
    title: `${exam.title} (copy)`,
    ...createDefaultWindow(today),
  };
}

export function validatePoints(text: string): string | true {
  const points = parseScore(text) ?? 0;
  if (!(points > 0 && points <= MAX_QUESTION_POINTS)) {
    return `Enter a number above 0, up to ${MAX_QUESTION_POINTS}.`;
  }
  return findScoreError(points, MAX_QUESTION_POINTS) ?? true;
}

/** Points that are not a number count as 0, so that an incomplete form can be previewed. */
export function buildQuestionRequests(
  questions: readonly QuestionValues[],
): ExamRequest['questions'] {
  return questions.map(({ type, text, points: pointsText, choices }) => {
    const points = parseScore(pointsText) || 0;
    return type === 'mcq' ? { type, text, points, ...choices } : { type, text, points };
  });
}

export function buildExamRequest(values: ExamValues): ExamRequest {
  return {
    ...values,
    durationMin: Number(values.durationMin),
    questions: buildQuestionRequests(values.questions),
  };
}

export function summarizeExam({
  title,
  subject,
  opensAt,
  closesAt,
  durationMin,
  questions,
}: ExamValues): WriteSummary {
  const windowText = `${formatLongTimestamp(opensAt)} to ${formatLongTimestamp(closesAt)}`;
  const paragraphs = [
    joinDetails(subject, windowText, `${durationMin} min`),
    ...questions.map(summarizeQuestion),
  ];
  return { title: `Exam: ${title}`, detail: paragraphs.join('\n\n') };
}

function summarizeQuestion({
  type,
  text,
  points,
  choices: { options, correctIndex },
}: QuestionValues): string {
  const optionLines = options.map((option, index) =>
    index === correctIndex ? `${option} (correct)` : option,
  );
  return [text, ...(type === 'mcq' ? optionLines : []), `Points: ${points}`].join('\n');
}

function createDefaultWindow(today: string): Pick<ExamValues, 'opensAt' | 'closesAt'> {
  const date = shiftDate(today, 1);
  return {
    opensAt: createLocalTimestamp({ date, time: '09:00' }),
    closesAt: createLocalTimestamp({ date, time: '17:00' }),
  };
}
