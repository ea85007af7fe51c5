import type { Domain } from '../domain';
import * as writes from './bus-routes.writes';

export const busRoutesDomain: Domain = { writes: Object.values(writes) };
