import type { SubjectResponse } from '@chalkline/api-client';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { SubjectEditorScreen } from './SubjectEditorScreen';
import { SubjectsScreen } from './SubjectsScreen';

declare global {
  interface ScreenParams {
    Subjects: undefined;
    SubjectEditor: SubjectResponse | undefined;
  }
}

export const subjectScreens: ScreenDefinition[] = [
  { name: 'Subjects', component: SubjectsScreen, roles: ['admin'] },
  { name: 'SubjectEditor', component: SubjectEditorScreen, roles: ['admin'] },
];
