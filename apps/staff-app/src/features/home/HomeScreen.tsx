import { refetchActiveQueries, useAccount, useHasRole, useSchoolTime } from '@chalkline/api-client';
import { StateCard } from '@chalkline/ui';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatLongDate } from '../../formatting/dates';
import { TimetableHomeCard } from '../timetable/TimetableHomeCard';
import { RouteHomeCard } from '../trips/RouteHomeCard';
import { formatGreeting } from './greeting';

export function HomeScreen(): ReactNode {
  const { user } = useAccount();
  const now = useSchoolTime();
  const isDriver = useHasRole('driver');

  return (
    <Screen title={formatGreeting(now.time, user.displayName)} subtitle={formatLongDate(now.date)}>
      <ScrollContent onRefresh={refetchActiveQueries}>
        <TimetableHomeCard />
        {isDriver ? (
          <RouteHomeCard />
        ) : (
          <StateCard
            icon={SunHorizonIcon}
            hue="people"
            title="You’re all caught up"
            message="Nothing is waiting for you right now."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
