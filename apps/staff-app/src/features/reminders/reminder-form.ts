import {
  parseSchoolTimestamp,
  type ReminderResponse,
  type SaveReminderRequest,
} from '@chalkline/api-client';
import { createAttachmentReferences, type Attachment } from '@chalkline/api-client/attachments';

import { formatCount } from '../../formatting/counts';
import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { createLocalTimestamp } from '../../formatting/timestamps';
import { addOneHour, type DueTime } from './due-times';

export interface ReminderValues extends DueTime {
  text: string;
  images: Attachment[];
  needsApproval: boolean;
  approverId: string;
}

export function createReminderValues(
  reminder: ReminderResponse | undefined,
  now: DueTime,
): ReminderValues {
  const { date, time } = reminder ? parseSchoolTimestamp(reminder.dueAt) : addOneHour(now);
  return {
    text: reminder?.text ?? '',
    date,
    time,
    images: reminder?.images ?? [],
    needsApproval: reminder?.needsApproval ?? false,
    approverId: reminder?.approverId ?? '',
  };
}

export function createReminderRequest(values: ReminderValues): SaveReminderRequest {
  return {
    text: values.text,
    dueAt: createLocalTimestamp(values),
    images: createAttachmentReferences(values.images),
    needsApproval: values.needsApproval,
    approverId: (values.needsApproval && values.approverId) || null,
  };
}

export function formatReminderValues({
  text,
  date,
  time,
  images,
  needsApproval,
}: ReminderValues): string {
  return joinDetails(
    text,
    `${formatLongDate(date)}, ${time}`,
    images.length > 0 && formatCount(images.length, 'photo'),
    ...images.map(({ description }) => description),
    needsApproval && 'Needs approval',
  );
}
