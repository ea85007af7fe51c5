import { useAccount } from '@chalkline/api-client';
import { useSchoolSummary } from '@chalkline/api-client/schools';
import { AreaTile, Row } from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RetryBanner } from '../../components/RetryBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { CONSOLE_TILES } from './console-tiles';
import { SetupChecklist } from './SetupChecklist';

export function AdminConsoleScreen(): ReactNode {
  const navigation = useNavigation();
  const { school } = useAccount();
  const query = useSchoolSummary();
  const summary = query.data;

  return (
    <Screen title="Admin Console" subtitle={joinDetails(school.name, `Code ${school.code}`)}>
      <ScrollContent onRefresh={query.refetch}>
        {summary && <SetupChecklist summary={summary} />}
        <RetryBanner query={query} subject="your school’s totals" />
        <Row wraps>
          {CONSOLE_TILES.map(({ screenName, description, formatSummary, ...tile }) => (
            <AreaTile
              key={screenName}
              {...tile}
              detail={summary && formatSummary ? formatSummary(summary) : description}
              // A push returns here on Back, even if the screen is also one of the user's tabs.
              onPress={() => navigation.dispatch(StackActions.push(screenName))}
            />
          ))}
        </Row>
      </ScrollContent>
    </Screen>
  );
}
