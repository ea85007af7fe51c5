import { HouseIcon } from 'phosphor-react-native/src/icons/House';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { HomeScreen } from './HomeScreen';

declare global {
  interface ScreenParams {
    Home: undefined;
  }
}

export const homeScreens: ScreenDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    entry: {
      title: 'Home',
      description: 'Your day at a glance',
      icon: HouseIcon,
      hue: 'primary',
      section: 'You',
    },
  },
];
