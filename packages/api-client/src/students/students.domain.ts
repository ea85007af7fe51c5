import type { Domain } from '../domain';
import * as writes from './students.writes';

export const studentsDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getStudent'],
};
