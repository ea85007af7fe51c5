import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { MoreScreen } from './MoreScreen';

declare global {
  interface ScreenParams {
    More: undefined;
  }
}

export const moreScreens: ScreenDefinition[] = [
  {
    name: 'More',
    component: MoreScreen,
    entry: {
      title: 'More',
      description: 'All other screens',
      icon: SquaresFourIcon,
      hue: 'primary',
      section: 'You',
    },
  },
];
