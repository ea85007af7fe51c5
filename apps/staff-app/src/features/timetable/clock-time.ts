/** Returns the minutes from midnight to an `HH:mm` `time`. */
export function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the `HH:mm` time that is `minuteCount` after `time`, but no later than 23:59. */
export function shiftTime(time: string, minuteCount: number): string {
  const minutes = Math.min(convertToMinutes(time) + minuteCount, convertToMinutes('23:59'));
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns "08:00–08:45". */
export function formatTimeRange({ start, end }: { start: string; end: string }): string {
  return `${start}–${end}`;
}
