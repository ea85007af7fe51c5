import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { TourScreen } from './Tour';

declare global {
  interface ScreenParams {
    Tour: undefined;
  }
}

export const tourScreens: ScreenDefinition[] = [
  {
    name: 'Tour',
    component: TourScreen,
    entry: {
      title: 'Tour',
      description: 'A quick look at your tabs',
      icon: CompassIcon,
      hue: 'people',
      section: 'You',
    },
  },
];
