/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

export function formatShortWeekday(weekday: number): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** Returns the zero-based index of `weekday` in a week that starts on `firstWeekday`. */
export function getWeekdayIndex(weekday: number, firstWeekday = 1): number {
  return (weekday - firstWeekday + 7) % 7;
}

/** Returns `weekdays` in the order of a week that starts on `firstWeekday`. */
export function sortWeekdays(weekdays: readonly number[], firstWeekday = 1): number[] {
  return [...weekdays].sort(
    (left, right) => getWeekdayIndex(left, firstWeekday) - getWeekdayIndex(right, firstWeekday),
  );
}
