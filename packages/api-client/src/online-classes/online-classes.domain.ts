import type { Domain } from '../domain';

export const onlineClassesDomain: Domain = {};
