import type { Domain } from '../domain';
import { subscribeToSchoolUpdates } from './school-updates';
import * as writes from './schools.writes';

export const schoolsDomain: Domain = {
  writes: Object.values(writes),
  subscribeToEvents: subscribeToSchoolUpdates,
};
