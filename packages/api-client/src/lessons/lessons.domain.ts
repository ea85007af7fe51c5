import type { Domain } from '../domain';

export const lessonsDomain: Domain = {};
