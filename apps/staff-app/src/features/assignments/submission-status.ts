import type { AssignmentStudentResponse } from '@chalkline/api-client';

import type { StatusPill } from '../../components/coursework/coursework';

export const SUBMISSION_STATUSES = ['submitted', 'late', 'missing'] as const;

type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];

export function getSubmissionStatus({ submission }: AssignmentStudentResponse): SubmissionStatus {
  if (!submission) {
    return 'missing';
  }
  return submission.isLate ? 'late' : 'submitted';
}

export function describeSubmissionStatus(status: SubmissionStatus, isPastDue: boolean): StatusPill {
  switch (status) {
    case 'submitted':
      return { label: 'Submitted', hue: 'success' };
    case 'late':
      return { label: 'Late', hue: 'warning' };
    case 'missing':
      return { label: 'Missing', hue: isPastDue ? 'error' : 'neutral' };
  }
}
