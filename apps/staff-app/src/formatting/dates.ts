// Every parameter is a `yyyy-MM-dd` date of the school's calendar; no time zone applies to it.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = ['Yesterday', 'Today', 'Tomorrow'];

/** Returns the `yyyy-MM-dd` date that is `dayCount` days after `date`. */
export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns "Yesterday", "Today", "Tomorrow" or else the short date. */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  return RELATIVE_DAY_NAMES[dayCount + 1] ?? formatShortDate(date, today);
}

/** Returns `formatRelativeDate` for use inside a sentence: "due tomorrow", "due Tue 12 Jan". */
export function formatInlineDate(date: string, today: string): string {
  const text = formatRelativeDate(date, today);
  return RELATIVE_DAY_NAMES.includes(text) ? text.toLowerCase() : text;
}

/** Returns "Tuesday 12 January". */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** Returns "Tue 12 Jan", with the year if it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}
