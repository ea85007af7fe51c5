import type { CourseProgressResponse } from '@chalkline/api-client';

import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

interface CourseSize {
  lessonCount: number;
  passScore: number;
}

export function hasPassedQuiz({ quizScore }: CourseProgressResponse, passScore: number): boolean {
  return quizScore !== null && quizScore >= passScore;
}

export function hasStartedCourse({
  completedLessonIds,
  quizScore,
}: CourseProgressResponse): boolean {
  return completedLessonIds.length > 0 || quizScore !== null;
}

/** Returns a value from 0 to 1. The quiz counts as much as one lesson. */
export function calculateProgress(
  progress: CourseProgressResponse,
  { lessonCount, passScore }: CourseSize,
): number {
  const stepCount = progress.completedLessonIds.length + Number(hasPassedQuiz(progress, passScore));
  return progress.completedAt ? 1 : stepCount / (lessonCount + 1);
}

/** Returns "2 of 3 lessons · quiz 50%". */
export function formatCourseProgress(
  { completedLessonIds, quizScore }: CourseProgressResponse,
  lessonCount: number,
): string {
  return joinDetails(
    `${completedLessonIds.length} of ${formatCount(lessonCount, 'lesson')}`,
    quizScore !== null && `quiz ${quizScore}%`,
  );
}
