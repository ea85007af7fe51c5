import { useLiveBuses } from '@chalkline/api-client/trips';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HomeListCard } from '../../../components/HomeListCard';
import { formatCount } from '../../../formatting/counts';
import { LiveBusRow } from './LiveBusRow';

/** The active trips on an admin's Home, problems first. */
export function LiveBusesHomeCard(): ReactNode {
  const navigation = useNavigation();
  const query = useLiveBuses();
  return (
    <HomeListCard
      label={`${formatCount(query.data?.length ?? 0, 'bus', 'buses')} out`}
      query={query}
      subject="buses"
      renderRow={(bus) => <LiveBusRow bus={bus} />}
      onSeeAll={() => navigation.navigate('LiveBuses')}
    />
  );
}
