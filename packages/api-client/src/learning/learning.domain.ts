import type { Domain } from '../domain';
import * as writes from './learning.writes';

export const learningDomain: Domain = { writes: Object.values(writes) };
