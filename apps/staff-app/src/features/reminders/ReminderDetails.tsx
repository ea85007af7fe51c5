import {
  useSchoolTime,
  useSchoolTimeConverter,
  type ReminderResponse,
} from '@chalkline/api-client';
import {
  Avatar,
  Banner,
  Card,
  IconBlob,
  Pill,
  Row,
  SectionLabel,
  Stack,
  Text,
} from '@chalkline/ui';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';

import { AttachmentList } from '../../components/attachments/AttachmentList';
import { formatRelativeDate } from '../../formatting/dates';
import { formatInlineTimestamp } from '../../formatting/timestamps';
import { ApprovalPill } from './ApprovalPill';
import { getDueSection } from './due-times';

/** A reminder's text, due time and photos. */
export function ReminderCard({ reminder }: { reminder: ReminderResponse }): ReactNode {
  const now = useSchoolTime();
  const isOverdue = !reminder.doneAt && getDueSection(reminder, now) === 'Overdue';
  return (
    <Card gap="lg">
      <Text variant="section" selectable>
        {reminder.text}
      </Text>
      <Row>
        <IconBlob icon={AlarmIcon} hue="warning" />
        <Stack isFlexible>
          <Text>{`Due ${formatInlineTimestamp(reminder.dueAt, now.date)}`}</Text>
        </Stack>
        {isOverdue && <Pill hue="error" label="Overdue" />}
        {reminder.doneAt ? <Pill hue="success" icon={CheckIcon} label="Done" /> : null}
      </Row>
      <AttachmentList attachments={reminder.images} />
    </Card>
  );
}

/** The approver, the status of the approval and the reason for a rejection. */
export function ApprovalSection({ reminder }: { reminder: ReminderResponse }): ReactNode {
  const { approval, approverName, decidedAt, rejectReason } = reminder;
  const today = useSchoolTime().date;
  const convertTimestamp = useSchoolTimeConverter();
  const decisionTime = decidedAt ? convertTimestamp(decidedAt) : null;
  if (!approverName) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Approval" />
      <Card>
        <Row>
          <Avatar name={approverName} />
          <Stack gap="xs" isFlexible>
            <Text variant="rowTitle">{approverName}</Text>
            <Row gap="sm" wraps>
              <ApprovalPill approval={approval} />
              {decisionTime && (
                <Text variant="detail">{`${formatRelativeDate(decisionTime.date, today)}, ${decisionTime.time}`}</Text>
              )}
            </Row>
          </Stack>
        </Row>
        {rejectReason ? <Banner hue="error" icon={ChatTextIcon} message={rejectReason} /> : null}
      </Card>
    </>
  );
}
