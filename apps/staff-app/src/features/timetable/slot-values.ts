import type { SlotResponse } from '@chalkline/api-client';

import { convertToMinutes, shiftTime } from './clock-time';

const FIRST_LESSON_TIMES = { start: '08:00', end: '08:45' };

export type SlotValues = Omit<SlotResponse, 'id' | 'className' | 'teacherName'>;

export function pickSlotValues({
  classId,
  teacherId,
  subject,
  weekday,
  start,
  end,
  room,
}: SlotResponse): SlotValues {
  return { classId, teacherId, subject, weekday, start, end, room };
}

/** Proposes a slot that follows the last of `daySlots`, with the same duration and room. */
export function proposeSlotValues(
  daySlots: readonly SlotResponse[],
  values: Pick<SlotValues, 'classId' | 'teacherId' | 'weekday'>,
): SlotValues {
  const lastSlot = daySlots.at(-1);
  if (!lastSlot) {
    return { ...values, ...FIRST_LESSON_TIMES, subject: '', room: '' };
  }
  const durationMinutes = convertToMinutes(lastSlot.end) - convertToMinutes(lastSlot.start);
  return {
    ...values,
    start: lastSlot.end,
    end: shiftTime(lastSlot.end, durationMinutes),
    subject: '',
    room: lastSlot.room,
  };
}
