import { refetchActiveQueries, useAccount, useHasRole, useSchoolTime } from '@chalkline/api-client';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatLongDate } from '../../formatting/dates';
import { NoticeBell } from '../notices/NoticeBell';
import { ApprovalsHomeCard, RemindersHomeCard } from '../reminders/ReminderHomeCards';
import { TimetableHomeCard } from '../timetable/TimetableHomeCard';
import { RouteHomeCard } from '../trips/RouteHomeCard';
import { formatGreeting } from './greeting';
import { HomeCards } from './HomeCards';

export function HomeScreen(): ReactNode {
  const { user } = useAccount();
  const now = useSchoolTime();
  const isDriver = useHasRole('driver');
  const isAdmin = useHasRole('admin');

  return (
    <Screen
      title={formatGreeting(now.time, user.displayName)}
      subtitle={formatLongDate(now.date)}
      actions={<NoticeBell />}
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <HomeCards>
          <TimetableHomeCard />
          {isDriver && <RouteHomeCard />}
          {isAdmin && <ApprovalsHomeCard />}
          <RemindersHomeCard />
        </HomeCards>
      </ScrollContent>
    </Screen>
  );
}
