import type { Domain } from '../domain';

export const marksDomain: Domain = {};
