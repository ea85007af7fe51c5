import { useAccount, useHasRole, type ClassNameResponse } from '@chalkline/api-client';
import type { Option } from '@chalkline/ui';
import { useState } from 'react';

type TimetableView = 'myLessons' | 'myClass' | 'allClasses';

const VIEW_OPTIONS: Option<TimetableView>[] = [
  { value: 'myLessons', label: 'My lessons' },
  { value: 'myClass', label: 'My class' },
  { value: 'allClasses', label: 'All classes' },
];

export interface TimetableSelection {
  viewOptions: Option<TimetableView>[];
  view: TimetableView;
  selectView(view: TimetableView): void;
  /** The classes that `view` offers; none for the user's own lessons. */
  classes: readonly ClassNameResponse[];
  schoolClass: ClassNameResponse | undefined;
  selectClass(classId: string): void;
}

/** Holds whose timetable is shown: the user's own, their homeroom's, or any of `allClasses`. */
export function useTimetableSelection(
  allClasses: readonly ClassNameResponse[],
  initialClassId: string | undefined,
): TimetableSelection {
  const { user } = useAccount();
  const isTeacher = useHasRole('teacher');
  const canTeach = useHasRole('teacher', 'admin');
  const [view, selectView] = useState<TimetableView>(
    isTeacher && !initialClassId ? 'myLessons' : 'allClasses',
  );
  const [classId, selectClass] = useState(initialClassId);

  const homeroomClasses = allClasses.filter(
    ({ homeroomTeacherId }) => homeroomTeacherId === user.id,
  );
  const classes = { myLessons: [], myClass: homeroomClasses, allClasses }[view];
  const schoolClass = classes.find(({ id }) => id === classId) ?? classes[0];
  return {
    viewOptions: canTeach ? VIEW_OPTIONS : [],
    view,
    selectView,
    classes,
    schoolClass,
    selectClass,
  };
}
