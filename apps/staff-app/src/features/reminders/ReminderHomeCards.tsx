import { useSchoolTime } from '@chalkline/api-client';
import { useApprovals, useReminders } from '@chalkline/api-client/reminders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HomeListCard } from '../../components/HomeListCard';
import { getDueSection } from './due-times';
import { ApprovalRow, ReminderRow } from './ReminderRows';

/** The reminders that are overdue or due today. */
export function RemindersHomeCard(): ReactNode {
  const navigation = useNavigation();
  const query = useReminders('open');
  const now = useSchoolTime();
  const dueReminders = query.data?.filter(
    (reminder) => reminder.approval !== 'rejected' && getDueSection(reminder, now) !== 'Later',
  );
  return (
    <HomeListCard
      label="Reminders due"
      subject="reminders"
      query={{ ...query, data: dueReminders }}
      renderRow={(reminder) => <ReminderRow reminder={reminder} />}
      onSeeAll={() => navigation.navigate('Reminders')}
    />
  );
}

export function ApprovalsHomeCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <HomeListCard
      label="Waiting for your approval"
      subject="approvals"
      query={useApprovals('pending')}
      renderRow={(reminder) => <ApprovalRow reminder={reminder} />}
      onSeeAll={() => navigation.navigate('Approvals')}
    />
  );
}
