import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type {
  ExamResponse,
  ExamResultsResponse,
  ExamScheduleResponse,
  ExamSummaryResponse,
  ListExamsData,
} from '../generated';
import {
  getExamOptions,
  getExamResultsOptions,
  getExamScheduleOptions,
  listExamSchedulesInfiniteOptions,
  listExamsInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';

const RESULTS_POLL_INTERVAL_MS = 15_000;

export function useExams(query: ListExamsData['query']): PagedQueryState<ExamSummaryResponse> {
  return usePagedItems(
    useInfiniteQuery({ ...listExamsInfiniteOptions({ query }), ...CURSOR_PAGINATION }),
  );
}

export function useExam(examId: string): QueryState<ExamResponse> {
  return useQuery(getExamOptions({ path: { exam_id: examId } }));
}

/** No socket event reports attempts, so this polls while one is in progress or `shouldPoll` is set. */
export function useExamResults(
  examId: string,
  { shouldPoll = false } = {},
): QueryState<ExamResultsResponse> {
  return useQuery({
    ...getExamResultsOptions({ path: { exam_id: examId } }),
    refetchInterval: ({ state: { data } }) =>
      (shouldPoll || data?.students.some(({ attempt }) => attempt?.status === 'in_progress')) &&
      RESULTS_POLL_INTERVAL_MS,
  });
}

/** Without `classId`, lists the schedules of all of the user's classes. */
export function useExamSchedules(classId?: string): PagedQueryState<ExamScheduleResponse> {
  const options = listExamSchedulesInfiniteOptions({ query: { classId } });
  return usePagedItems(useInfiniteQuery({ ...options, ...CURSOR_PAGINATION }));
}

export function useExamSchedule(scheduleId: string): QueryState<ExamScheduleResponse> {
  return useQuery(getExamScheduleOptions({ path: { schedule_id: scheduleId } }));
}
