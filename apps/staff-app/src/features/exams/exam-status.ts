import type { ExamSummaryResponse, SchoolTime } from '@chalkline/api-client';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';

import type { StatusPill } from '../../components/coursework/coursework';
import { formatInlineTimestamp, isTimeReached } from '../../formatting/timestamps';

type ExamStatus = 'scheduled' | 'open' | 'closed';

export const STATUS_PILLS: Record<ExamStatus, StatusPill> = {
  scheduled: { label: 'Scheduled', hue: 'teaching', icon: ClockIcon },
  open: { label: 'Open now', hue: 'success', icon: BroadcastIcon },
  closed: { label: 'Closed', hue: 'neutral', icon: LockSimpleIcon },
};

export function getExamStatus(
  { opensAt, closesAt }: ExamSummaryResponse,
  now: SchoolTime,
): ExamStatus {
  if (isTimeReached(closesAt, now)) {
    return 'closed';
  }
  return isTimeReached(opensAt, now) ? 'open' : 'scheduled';
}

/** Returns "Opens tomorrow, 09:00", "Closes today, 15:00" or "Closed yesterday, 15:00". */
export function formatExamTime(exam: ExamSummaryResponse, now: SchoolTime): string {
  switch (getExamStatus(exam, now)) {
    case 'scheduled':
      return `Opens ${formatInlineTimestamp(exam.opensAt, now.date)}`;
    case 'open':
      return `Closes ${formatInlineTimestamp(exam.closesAt, now.date)}`;
    case 'closed':
      return `Closed ${formatInlineTimestamp(exam.closesAt, now.date)}`;
  }
}
