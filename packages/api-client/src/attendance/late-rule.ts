import type { SchoolTime } from '../clock/clock';

/** `firstStart` is the `HH:mm` of the class's first slot on `sheetDate`, if it has one. */
export function isLateAllowed(
  sheetDate: string,
  firstStart: string | null,
  now: Pick<SchoolTime, 'date' | 'time'>,
): boolean {
  return `${now.date} ${now.time}` >= `${sheetDate} ${firstStart ?? '00:00'}`;
}
