import type { Domain } from '../domain';
import * as writes from './subjects.writes';

export const subjectsDomain: Domain = { writes: Object.values(writes) };
