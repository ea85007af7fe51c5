import type { Domain } from '../domain';

export const behaviourDomain: Domain = {};
