import type { AssignmentResponse, ClassResponse } from '@chalkline/api-client';
import { canWriteSubject, useClasses } from '@chalkline/api-client/classes';
import type { Hue, Icon } from '@chalkline/ui';

/** The fields that an assignment, an exam and an online class share. */
export type Coursework = Pick<
  AssignmentResponse,
  'classId' | 'className' | 'subject' | 'title' | 'authorName'
>;

/** The props of a status `Pill`. */
export interface StatusPill {
  label: string;
  hue: Hue;
  icon?: Icon;
}

/** Returns the current classes that the user teaches, narrowed to `classId` if it is set. */
export function useTeachingClasses(classId?: string): ClassResponse[] | undefined {
  return useClasses().data?.filter(
    ({ id, isTeaching }) => isTeaching && (!classId || id === classId),
  );
}

export function useCanWriteCoursework({ classId, subject }: Coursework): boolean {
  const schoolClass = useTeachingClasses(classId)?.[0];
  return schoolClass !== undefined && canWriteSubject(schoolClass, subject);
}
