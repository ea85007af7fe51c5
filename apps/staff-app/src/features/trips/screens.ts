import { BusIcon } from 'phosphor-react-native/src/icons/Bus';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { RouteTodayScreen } from './RouteTodayScreen';

declare global {
  interface ScreenParams {
    RouteToday: undefined;
  }
}

export const tripScreens: ScreenDefinition[] = [
  {
    name: 'RouteToday',
    component: RouteTodayScreen,
    roles: ['driver'],
    entry: {
      title: 'Route Today',
      tabLabel: 'Route',
      description: 'Your stops and students',
      icon: BusIcon,
      hue: 'transport',
      section: 'School',
    },
  },
];
