import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ClassEditorScreen } from './ClassEditorScreen';
import { ClassesScreen } from './ClassesScreen';
import { ClassScreen } from './ClassScreen';
import { MoveStudentsScreen } from './MoveStudentsScreen';

declare global {
  interface ScreenParams {
    Classes: undefined;
    Class: { id: string };
    ClassEditor: { id: string } | undefined;
    MoveStudents: { classId: string };
  }
}

export const classScreens: ScreenDefinition[] = [
  {
    name: 'Classes',
    component: ClassesScreen,
    roles: ['teacher', 'officer', 'admin'],
    entry: {
      title: 'Classes',
      description: 'Rosters and class records',
      icon: ChalkboardTeacherIcon,
      hue: 'teaching',
      section: 'School',
    },
  },
  { name: 'Class', component: ClassScreen, roles: ['teacher', 'officer', 'admin'] },
  { name: 'ClassEditor', component: ClassEditorScreen, roles: ['admin'] },
  { name: 'MoveStudents', component: MoveStudentsScreen, roles: ['admin'] },
];
