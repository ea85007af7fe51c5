import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { UnsentChangesScreen } from './UnsentChangesScreen';

declare global {
  interface ScreenParams {
    UnsentChanges: undefined;
  }
}

export const unsentChangeScreens: ScreenDefinition[] = [
  {
    name: 'UnsentChanges',
    component: UnsentChangesScreen,
    entry: {
      title: 'Unsent changes',
      description: 'What hasn’t reached your school yet',
      icon: CloudArrowUpIcon,
      hue: 'transport',
      section: 'You',
    },
  },
];
