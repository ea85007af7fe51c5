import type { Account } from '../auth/auth.store';
import type { ClassResponse } from '../generated';

export function hasTeachingRole({ user }: Account): boolean {
  return user.roles.includes('teacher') || user.roles.includes('admin');
}

export function canWriteSubject(schoolClass: ClassResponse, subject: string): boolean {
  const { isArchived, canWriteAllSubjects, writableSubjects } = schoolClass;
  return !isArchived && (canWriteAllSubjects || writableSubjects.includes(subject));
}

/**
 * Returns the subjects of the class's timetable and of `records`. Writable subjects come first,
 * and within each group those that have records.
 */
export function listClassSubjects(
  schoolClass: ClassResponse,
  records: readonly { subject: string }[],
): string[] {
  const usedSubjects = records
    .map(({ subject }) => subject)
    .sort((left, right) => left.localeCompare(right));
  const subjects = [...new Set([...usedSubjects, ...schoolClass.subjects])];
  return [
    ...subjects.filter((subject) => canWriteSubject(schoolClass, subject)),
    ...subjects.filter((subject) => !canWriteSubject(schoolClass, subject)),
  ];
}

/** Returns the subject that a new record starts with: the only one that the user teaches, or ''. */
export function getDefaultSubject({ writableSubjects }: ClassResponse): string {
  const [firstSubject = '', ...otherSubjects] = writableSubjects;
  return otherSubjects.length === 0 ? firstSubject : '';
}
