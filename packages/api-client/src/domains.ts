import type { Domain } from './domain';
import { noticesDomain } from './notices/notices.domain';
import { remindersDomain } from './reminders/reminders.domain';
import { tripsDomain } from './trips/trips.domain';

export const DOMAINS: readonly Domain[] = [remindersDomain, noticesDomain, tripsDomain];
