import type { SchoolTime } from '@chalkline/api-client';

import { formatInlineDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { convertToMinutes } from './clock-time';
import type { SlotOccurrence } from './timetable-days';

const MAX_COUNTDOWN_MINUTES = 60;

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
