import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '../cache/query-state';
import type { LessonPlanResponse, LessonResponse } from '../generated';
import { getLessonOptions, getLessonPlanOptions } from '../generated/@tanstack/react-query.gen';

/** Returns the lessons and plan cells of the seven days from `weekStart`. */
export function useLessonPlan(classId: string, weekStart: string): QueryState<LessonPlanResponse> {
  return useQuery(getLessonPlanOptions({ path: { class_id: classId, week_start: weekStart } }));
}

export function useLesson(lessonId: string): QueryState<LessonResponse> {
  return useQuery(getLessonOptions({ path: { lesson_id: lessonId } }));
}
