import { StudentIcon } from 'phosphor-react-native/src/icons/Student';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { StudentEditorScreen } from './StudentEditorScreen';
import { StudentsScreen } from './StudentsScreen';

declare global {
  interface ScreenParams {
    Students: { focusesSearch: boolean } | undefined;
    /** `id` edits a student. Without it, `classId` preselects the new student's class. */
    StudentEditor: { id?: string; classId?: string } | undefined;
  }
}

export const studentScreens: ScreenDefinition[] = [
  {
    name: 'Students',
    component: StudentsScreen,
    roles: ['teacher', 'officer', 'admin'],
    entry: {
      title: 'Students',
      description: 'Find a student',
      icon: StudentIcon,
      hue: 'people',
      section: 'School',
    },
  },
  { name: 'StudentEditor', component: StudentEditorScreen, roles: ['admin'] },
];
