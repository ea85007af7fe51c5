import type { HolidayResponse, SchoolTime, SlotResponse } from '@chalkline/api-client';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { sortWeekdays } from '../../formatting/weekdays';

export interface TimetableDay {
  /** `yyyy-MM-dd` */
  date: string;
  weekday: number;
  holidayName: string | undefined;
  /** The weekday's slots by start. They are listed on a holiday too. */
  slots: SlotResponse[];
}

/** One occurrence of a weekly slot. */
export interface SlotOccurrence {
  date: string;
  slot: SlotResponse;
}

export function buildDays(
  dates: readonly string[],
  slots: readonly SlotResponse[],
  holidays: readonly HolidayResponse[],
): TimetableDay[] {
  return dates.map((date) => {
    const weekday = getISODay(parseISO(date));
    return {
      date,
      weekday,
      holidayName: holidays.find((holiday) => holiday.date === date)?.name,
      slots: slots.filter((slot) => slot.weekday === weekday),
    };
  });
}

/** Returns the school days and any other weekday that has a slot, in the school's week order. */
export function listVisibleWeekdays(
  schoolWeekdays: readonly number[],
  slots: readonly Pick<SlotResponse, 'weekday'>[],
): number[] {
  const weekdays = new Set([...schoolWeekdays, ...slots.map(({ weekday }) => weekday)]);
  return sortWeekdays([...weekdays], schoolWeekdays[0]);
}

/** Returns the occurrences in `days` that have not ended at `now` and are not on a holiday. */
export function listUpcomingOccurrences(
  days: readonly TimetableDay[],
  now: SchoolTime,
): SlotOccurrence[] {
  return days
    .filter(({ date, holidayName }) => date >= now.date && !holidayName)
    .flatMap(({ date, slots }) => slots.map((slot) => ({ date, slot })))
    .filter(({ date, slot }) => date > now.date || slot.end > now.time);
}
