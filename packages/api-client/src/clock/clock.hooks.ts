import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '../auth/auth.hooks';
import {
  convertToSchoolTime,
  convertToServerTimeMs,
  getCurrentTimestamp,
  type SchoolTime,
} from './clock';

const POLL_INTERVAL_MS = 5_000;

/** Returns a function that converts an ISO 8601 timestamp with the school's current UTC offset. */
export function useSchoolTimeConverter(): (timestamp: string) => SchoolTime {
  const { utcOffsetMinutes } = useAccount().school;
  return useCallback(
    (timestamp) => convertToSchoolTime(timestamp, utcOffsetMinutes),
    [utcOffsetMinutes],
  );
}

/** Returns the school's current date and time, and re-renders when the minute changes. */
export function useSchoolTime(): SchoolTime {
  const convertTimestamp = useSchoolTimeConverter();
  const minute = useSyncExternalStore(subscribeToClock, getCurrentMinute);
  return useMemo(() => convertTimestamp(minute), [convertTimestamp, minute]);
}

export function useIsSchoolDay(): boolean {
  return useAccount().school.schoolWeekdays.includes(useSchoolTime().weekday);
}

/** Returns the server's time, rounded down to `POLL_INTERVAL_MS`, and re-renders as it changes. */
export function useServerTimeMs(): number {
  return useSyncExternalStore(subscribeToClock, getRoundedTimeMs);
}

function getRoundedTimeMs(): number {
  return Math.floor(convertToServerTimeMs(Date.now()) / POLL_INTERVAL_MS) * POLL_INTERVAL_MS;
}

function getCurrentMinute(): string {
  return `${getCurrentTimestamp().slice(0, 16)}:00Z`;
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}
