import { useAuthStore } from '../auth/auth.store';

/** An instant on the school's calendar and wall clock. */
export interface SchoolTime {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
}

/** Returns the current time in ISO 8601, corrected to the server's clock. */
export function getCurrentTimestamp(): string {
  return new Date(convertToServerTimeMs(Date.now())).toISOString();
}

export function convertToServerTimeMs(phoneTimeMs: number): number {
  return phoneTimeMs + useAuthStore.getState().clockOffsetMs;
}

/** Reads a scheduled time, which the server sends as the school's local time. */
export function parseSchoolTimestamp(schoolTimestamp: string): SchoolTime {
  return convertToSchoolTime(`${schoolTimestamp.slice(0, 16)}:00Z`, 0);
}

export function convertToSchoolTime(timestamp: string, utcOffsetMinutes: number): SchoolTime {
  const shiftedDate = new Date(Date.parse(timestamp) + utcOffsetMinutes * 60_000);
  const isoText = shiftedDate.toISOString();
  return {
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 16),
    weekday: shiftedDate.getUTCDay() || 7,
  };
}
