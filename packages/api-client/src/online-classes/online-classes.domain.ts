import type { Domain } from '../domain';
import * as writes from './online-classes.writes';

export const onlineClassesDomain: Domain = { writes: Object.values(writes) };
