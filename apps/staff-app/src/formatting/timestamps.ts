// A "local timestamp" is `yyyy-MM-ddTHH:mm` in the school's time zone, which sorts as text. Every
// `timestamp` parameter is one of those, or a scheduled time from the server, which starts with one.
import { parseSchoolTimestamp, type SchoolTime } from '@chalkline/api-client';

import { formatInlineDate, formatLongDate, formatRelativeDate } from './dates';

type DateAndTime = Pick<SchoolTime, 'date' | 'time'>;

export function createLocalTimestamp({ date, time }: DateAndTime): string {
  return `${date}T${time}`;
}

/** Returns whether `now` is in or after the minute of `timestamp`. */
export function isTimeReached(timestamp: string, now: DateAndTime): boolean {
  return createLocalTimestamp(parseSchoolTimestamp(timestamp)) <= createLocalTimestamp(now);
}

/** Returns "today, 12:30" or "Tue 12 Jan, 12:30". */
export function formatInlineTimestamp(timestamp: string, today: string): string {
  const { date, time } = parseSchoolTimestamp(timestamp);
  return `${formatInlineDate(date, today)}, ${time}`;
}

/** Returns "Tuesday 12 January, 12:30". */
export function formatLongTimestamp(timestamp: string): string {
  const { date, time } = parseSchoolTimestamp(timestamp);
  return `${formatLongDate(date)}, ${time}`;
}

/** Returns "Today, 09:00–15:00" or "Today, 09:00 to tomorrow, 15:00". */
export function formatTimestampRange(
  startTimestamp: string,
  endTimestamp: string,
  today: string,
): string {
  const [start, end] = [parseSchoolTimestamp(startTimestamp), parseSchoolTimestamp(endTimestamp)];
  const startText = `${formatRelativeDate(start.date, today)}, ${start.time}`;
  return start.date === end.date
    ? `${startText}–${end.time}`
    : `${startText} to ${formatInlineTimestamp(endTimestamp, today)}`;
}
