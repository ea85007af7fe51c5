import type { CourseResponse, QueryState } from '@chalkline/api-client';
import { useCourse } from '@chalkline/api-client/learning';

import { useScreenParams } from '../../navigation/screen-definition';
import { useUnavailableRedirect } from '../../navigation/use-unavailable-redirect';

/** Returns the course that the current screen's `id` param names. */
export function useScreenCourse(): QueryState<CourseResponse> {
  const query = useCourse(useScreenParams<'Course'>().id);
  useUnavailableRedirect(query.error);
  return query;
}
