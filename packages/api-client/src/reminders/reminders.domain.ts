import type { Domain } from '../domain';

export const remindersDomain: Domain = {};
