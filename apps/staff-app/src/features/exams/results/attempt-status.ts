import type { ExamAttemptResponse } from '@chalkline/api-client';

import type { StatusPill } from '../../../components/coursework/coursework';

export const UNGRADED_PILL: StatusPill = { label: 'To grade', hue: 'warning' };

export function describeAttempt(
  attempt: ExamAttemptResponse | null,
  totalPoints: number,
): StatusPill {
  switch (attempt?.status) {
    case undefined:
      return { label: 'Not taken', hue: 'neutral' };
    case 'in_progress':
      return { label: 'Writing', hue: 'transport' };
    case 'pending':
      return UNGRADED_PILL;
    case 'graded':
      return { label: `${attempt.score} of ${totalPoints}`, hue: 'teaching' };
  }
}
