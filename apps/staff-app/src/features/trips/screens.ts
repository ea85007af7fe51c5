import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { BusMapScreen } from './live/BusMapScreen';
import { LiveBusesScreen } from './live/LiveBusesScreen';
import { TripHistoryScreen } from './live/TripHistoryScreen';
import { TripScreen } from './live/TripScreen';
import { RouteTodayScreen } from './RouteTodayScreen';
import { StopDetailScreen } from './StopDetailScreen';

declare global {
  interface ScreenParams {
    /** `id` is the route to show first. */
    RouteToday: { id?: string } | undefined;
    /** `sectionKey` is the `key` of a `TripSection`, which for a stop is its id. */
    StopDetail: { tripId: string; sectionKey: string };
    LiveBuses: undefined;
    BusMap: undefined;
    Trip: { id: string };
    TripHistory: undefined;
  }
}

export const tripScreens: ScreenDefinition[] = [
  {
    name: 'RouteToday',
    component: RouteTodayScreen,
    roles: ['driver'],
    deepLink: 'route',
    entry: {
      title: 'Route Today',
      tabLabel: 'Route',
      description: 'Your stops and students',
      icon: BusIcon,
      hue: 'transport',
      section: 'School',
    },
  },
  { name: 'StopDetail', component: StopDetailScreen, roles: ['driver', 'admin'] },
  {
    name: 'LiveBuses',
    component: LiveBusesScreen,
    roles: ['admin'],
    deepLink: 'buses',
    entry: {
      title: 'Live Buses',
      tabLabel: 'Buses',
      description: 'Where each bus is, and past trips',
      icon: MapTrifoldIcon,
      hue: 'transport',
      section: 'School',
    },
  },
  { name: 'BusMap', component: BusMapScreen, roles: ['admin'] },
  { name: 'Trip', component: TripScreen, roles: ['admin'], deepLink: 'trip' },
  { name: 'TripHistory', component: TripHistoryScreen, roles: ['admin'] },
];
