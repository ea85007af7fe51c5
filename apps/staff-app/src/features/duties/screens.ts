import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { DutiesScreen } from './DutiesScreen';
import { DutyEditorScreen } from './DutyEditorScreen';

declare global {
  interface ScreenParams {
    Duties: undefined;
    DutyEditor: { id?: string };
  }
}

export const dutyScreens: ScreenDefinition[] = [
  {
    name: 'Duties',
    component: DutiesScreen,
    roles: ['officer', 'admin'],
    deepLink: 'duties',
    entry: {
      title: 'Duties',
      description: 'Who is where, and when',
      icon: ShieldCheckIcon,
      hue: 'people',
      section: 'School',
    },
  },
  { name: 'DutyEditor', component: DutyEditorScreen, roles: ['admin'] },
];
