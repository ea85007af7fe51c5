import type { ScreenDefinition } from '../../navigation/screen-definition';
import { StudentProfileScreen } from './StudentProfileScreen';

declare global {
  interface ScreenParams {
    Student: { id: string };
  }
}

export const studentProfileScreens: ScreenDefinition[] = [
  {
    name: 'Student',
    component: StudentProfileScreen,
    roles: ['teacher', 'officer', 'admin'],
    deepLink: 'student',
  },
];
