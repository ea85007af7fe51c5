import {
  parseSchoolTimestamp,
  type OnlineClassResponse,
  type SchoolTime,
} from '@chalkline/api-client';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import type { StatusPill } from '../../components/coursework/coursework';
import { isTimeReached } from '../../formatting/timestamps';

type OnlineClassStatus = 'upcoming' | 'live' | 'ended' | 'cancelled';

export const STATUS_PILLS: Record<OnlineClassStatus, StatusPill> = {
  upcoming: { label: 'Upcoming', hue: 'teaching', icon: ClockIcon },
  live: { label: 'Live now', hue: 'success', icon: BroadcastIcon },
  ended: { label: 'Ended', hue: 'neutral', icon: CheckIcon },
  cancelled: { label: 'Cancelled', hue: 'neutral', icon: XIcon },
};

export function getOnlineClassStatus(
  { isCancelled, startsAt, endsAt }: OnlineClassResponse,
  now: SchoolTime,
): OnlineClassStatus {
  if (isCancelled) {
    return 'cancelled';
  }
  if (isTimeReached(endsAt, now)) {
    return 'ended';
  }
  return isTimeReached(startsAt, now) ? 'live' : 'upcoming';
}

/** Returns "16:00–16:45". */
export function formatClassTimes({ startsAt, endsAt }: OnlineClassResponse): string {
  return `${parseSchoolTimestamp(startsAt).time}–${parseSchoolTimestamp(endsAt).time}`;
}
