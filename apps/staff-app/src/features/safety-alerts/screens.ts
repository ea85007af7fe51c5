import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ResolveAlertScreen } from './ResolveAlertScreen';

declare global {
  interface ScreenParams {
    ResolveAlert: { id: string; title: string };
  }
}

export const safetyAlertScreens: ScreenDefinition[] = [
  { name: 'ResolveAlert', component: ResolveAlertScreen, roles: ['officer', 'admin'] },
];
