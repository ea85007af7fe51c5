import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '../cache/query-state';
import type { ClassResponse, ClassRosterResponse } from '../generated';
import { getClassOptions } from '../generated/@tanstack/react-query.gen';
import { getClassListOptions } from './classes.queries';

/** Returns a teacher's own classes, or every class for an officer or an admin. */
export function useClasses({ isArchived = false } = {}): QueryState<ClassResponse[]> {
  return useQuery(getClassListOptions(isArchived));
}

export function useClass(classId: string): QueryState<ClassRosterResponse> {
  return useQuery(getClassOptions({ path: { class_id: classId } }));
}
