import type { Domain } from '../domain';
import * as writes from './schools.writes';

export const schoolsDomain: Domain = { writes: Object.values(writes) };
