import type { ScreenDefinition } from '../../navigation/screen-definition';
import { BusRouteEditorScreen } from './BusRouteEditorScreen';
import { BusRouteScreen } from './BusRouteScreen';
import { BusRoutesScreen } from './BusRoutesScreen';
import { StopEditorScreen } from './StopEditorScreen';
import { StopOrderScreen } from './StopOrderScreen';
import { StopStudentsScreen } from './StopStudentsScreen';

declare global {
  interface ScreenParams {
    BusRoutes: undefined;
    BusRoute: { id: string };
    BusRouteEditor: { id: string } | undefined;
    /** Without `stopId`, adds a stop to the route. */
    StopEditor: { routeId: string; stopId?: string };
    StopOrder: { routeId: string };
    StopStudents: { stopId: string; stopName: string; routeId: string };
  }
}

export const busRouteScreens: ScreenDefinition[] = [
  { name: 'BusRoutes', component: BusRoutesScreen, roles: ['admin'] },
  { name: 'BusRoute', component: BusRouteScreen, roles: ['admin'] },
  { name: 'BusRouteEditor', component: BusRouteEditorScreen, roles: ['admin'] },
  { name: 'StopEditor', component: StopEditorScreen, roles: ['admin'] },
  { name: 'StopOrder', component: StopOrderScreen, roles: ['admin'] },
  { name: 'StopStudents', component: StopStudentsScreen, roles: ['admin'] },
];
