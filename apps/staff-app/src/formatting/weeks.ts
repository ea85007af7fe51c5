import type { SchoolTime } from '@chalkline/api-client';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { shiftDate } from './dates';
import { getWeekdayIndex } from './weekdays';

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

/** Returns the first date of this week, or of the next once the last of `weekdays` has passed. */
export function getCurrentWeekStart(now: SchoolTime, weekdays: readonly number[]): string {
  const todayIndex = getWeekdayIndex(now.weekday, weekdays[0]);
  const isWeekOver = weekdays.every(
    (weekday) => getWeekdayIndex(weekday, weekdays[0]) < todayIndex,
  );
  return shiftDate(now.date, (isWeekOver ? 7 : 0) - todayIndex);
}

/** Returns "11–15 January", or "29 Mar – 2 Apr" across months, for the dates of one week. */
export function formatWeekRange(dates: readonly string[]): string {
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  const formatDate = (date: string, pattern: string): string => format(parseISO(date), pattern);
  if (firstDate === lastDate) {
    return formatDate(firstDate, 'd MMMM');
  }
  return firstDate.slice(0, 7) === lastDate.slice(0, 7)
    ? `${formatDate(firstDate, 'd')}–${formatDate(lastDate, 'd MMMM')}`
    : `${formatDate(firstDate, 'd MMM')} – ${formatDate(lastDate, 'd MMM')}`;
}
