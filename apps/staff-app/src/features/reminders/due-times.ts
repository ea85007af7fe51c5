import {
  parseSchoolTimestamp,
  type ReminderResponse,
  type SchoolTime,
} from '@chalkline/api-client';

import { shiftDate } from '../../formatting/dates';
import { createLocalTimestamp } from '../../formatting/timestamps';

export type DueTime = Pick<SchoolTime, 'date' | 'time'>;

const MORNING_TIME = '08:00';

export function isPastTime(dueTime: DueTime, now: DueTime): boolean {
  return createLocalTimestamp(dueTime) < createLocalTimestamp(now);
}

export function getDueSection(
  { dueAt }: ReminderResponse,
  now: DueTime,
): 'Overdue' | 'Today' | 'Later' {
  const dueTime = parseSchoolTimestamp(dueAt);
  if (isPastTime(dueTime, now)) {
    return 'Overdue';
  }
  return dueTime.date === now.date ? 'Today' : 'Later';
}

export function addOneHour({ date, time }: DueTime): DueTime {
  const hour = (Number(time.slice(0, 2)) + 1) % 24;
  return {
    date: hour === 0 ? shiftDate(date, 1) : date,
    time: String(hour).padStart(2, '0') + time.slice(2),
  };
}

export function listDuePresets(now: DueTime): (DueTime & { label: string })[] {
  return [
    { label: 'In an hour', ...addOneHour(now) },
    { label: 'Tomorrow', date: shiftDate(now.date, 1), time: MORNING_TIME },
    { label: 'In a week', date: shiftDate(now.date, 7), time: MORNING_TIME },
  ];
}
