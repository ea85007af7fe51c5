import type { NoticeCategory } from '@chalkline/api-client';

export const NOTICE_CATEGORY_LABELS: Record<NoticeCategory, string> = {
  chat: 'Chat',
  route: 'Routes',
  approvals: 'Approvals',
  reminders: 'Reminders',
  academic: 'Academic',
};
