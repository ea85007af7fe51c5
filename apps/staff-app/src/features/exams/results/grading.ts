import type {
  ExamQuestionResponse,
  ExamResponse,
  ExamResultsResponse,
} from '@chalkline/api-client';

/** Up to this many points, every whole score is offered. */
const MAX_ENUMERATED_POINTS = 4;

export interface ResultsProps {
  exam: ExamResponse;
  results: ExamResultsResponse;
}

export interface ShortAnswer {
  attemptId: string;
  studentName: string;
  question: ExamQuestionResponse;
  questionIndex: number;
  text: string;
  /** Null means not graded. */
  score: number | null;
}

/** Returns the short answers of ended attempts by question, so that like is graded with like. */
export function listShortAnswers({ exam, results }: ResultsProps): ShortAnswer[] {
  return exam.questions.flatMap((question, questionIndex) =>
    results.students.flatMap(({ fullName: studentName, attempt }) => {
      const answer = attempt?.answers.find(({ questionId }) => questionId === question.id);
      if (!attempt || attempt.status === 'in_progress' || !answer?.text) {
        return [];
      }
      const { text, score } = answer;
      return { attemptId: attempt.id, studentName, question, questionIndex, text, score };
    }),
  );
}

/** Returns the scores that one tap can give to a question that is worth `points`. */
export function listPresetScores(points: number): number[] {
  if (Number.isInteger(points) && points > 1 && points <= MAX_ENUMERATED_POINTS) {
    return Array.from({ length: points + 1 }, (_, score) => score);
  }
  return [...new Set([0, Math.round(points * 50) / 100, points])];
}
