import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type * as api from '../generated';
import * as queries from '../generated/@tanstack/react-query.gen';

export function useCourses(): PagedQueryState<api.CourseSummaryResponse> {
  const result = useInfiniteQuery({
    ...queries.listCoursesInfiniteOptions(),
    ...CURSOR_PAGINATION,
  });
  return usePagedItems(result);
}

export function useCourse(courseId: string): QueryState<api.CourseResponse> {
  return useQuery(queries.getCourseOptions({ path: { course_id: courseId } }));
}

export function useCertificates(): PagedQueryState<api.CertificateResponse> {
  const result = useInfiniteQuery({
    ...queries.listCertificatesInfiniteOptions(),
    ...CURSOR_PAGINATION,
  });
  return usePagedItems(result);
}

export function useCertificate(certificateId: string): QueryState<api.CertificateResponse> {
  return useQuery(queries.getCertificateOptions({ path: { certificate_id: certificateId } }));
}

export function useBadges(): QueryState<api.BadgePage> {
  return useQuery(queries.listBadgesOptions());
}

export function useManagedCourses(): PagedQueryState<api.ManagedCourseSummaryResponse> {
  const result = useInfiniteQuery({
    ...queries.listManagedCoursesInfiniteOptions(),
    ...CURSOR_PAGINATION,
  });
  return usePagedItems(result);
}

export function useManagedCourse(courseId: string): QueryState<api.ManagedCourseResponse> {
  return useQuery(queries.getManagedCourseOptions({ path: { course_id: courseId } }));
}

export function useStaffProgress(courseId: string): PagedQueryState<api.StaffProgressResponse> {
  const options = queries.listStaffProgressInfiniteOptions({ path: { course_id: courseId } });
  const result = useInfiniteQuery({ ...options, ...CURSOR_PAGINATION });
  return usePagedItems(result);
}
