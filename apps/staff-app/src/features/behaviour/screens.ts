import type { ScreenDefinition } from '../../navigation/screen-definition';
import { BehaviourEditorScreen } from './BehaviourEditorScreen';

declare global {
  interface ScreenParams {
    BehaviourEditor: { studentId: string; id?: string };
  }
}

export const behaviourScreens: ScreenDefinition[] = [
  { name: 'BehaviourEditor', component: BehaviourEditorScreen, roles: ['teacher', 'admin'] },
];
