import type { Domain } from '../domain';

export const examsDomain: Domain = {};
