import type { LessonPlanResponse } from '@chalkline/api-client';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { listDates } from '../../formatting/weeks';

export interface PlanDay {
  /** `yyyy-MM-dd` */
  date: string;
  weekday: number;
}

/** Returns the days of one week that are in `weekdays` or have a lesson or a cell in `plan`. */
export function listPlanDays(
  weekStart: string,
  weekdays: readonly number[],
  plan: LessonPlanResponse | undefined,
): PlanDay[] {
  return listDates(weekStart, 7)
    .map((date) => ({ date, weekday: getISODay(parseISO(date)) }))
    .filter(
      ({ date, weekday }) =>
        weekdays.includes(weekday) ||
        plan?.lessons.some((lesson) => lesson.date === date) ||
        plan?.cells.some((cell) => cell.weekday === weekday),
    );
}
