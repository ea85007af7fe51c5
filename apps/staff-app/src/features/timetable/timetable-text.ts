import type { SchoolTime } from '@chalkline/api-client';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatInlineDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { convertToMinutes } from './clock-time';
import type { SlotOccurrence } from './timetable-days';

const MAX_COUNTDOWN_MINUTES = 60;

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

/** Returns "Next class · in 11 min" and the like for an occurrence that has not ended. */
export function formatOccurrenceStatus({ date, slot }: SlotOccurrence, now: SchoolTime): string {
  if (date !== now.date) {
    return joinDetails('Next class', formatInlineDate(date, now.date));
  }
  const minutesUntilStart = convertToMinutes(slot.start) - convertToMinutes(now.time);
  if (minutesUntilStart <= 0) {
    return joinDetails('Now', `until ${slot.end}`);
  }
  return joinDetails(
    'Next class',
    minutesUntilStart < MAX_COUNTDOWN_MINUTES ? `in ${minutesUntilStart} min` : `at ${slot.start}`,
  );
}
