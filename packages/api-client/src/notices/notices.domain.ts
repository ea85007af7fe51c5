import type { Domain } from '../domain';

export const noticesDomain: Domain = {};
