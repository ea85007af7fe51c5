import type { Domain } from '../domain';
import * as writes from './classes.writes';

export const classesDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['listClasses', 'getClass'],
};
