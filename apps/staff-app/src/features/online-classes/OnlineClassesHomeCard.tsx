import { parseSchoolTimestamp, useSchoolTime } from '@chalkline/api-client';
import { useOnlineClasses } from '@chalkline/api-client/online-classes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HomeListCard } from '../../components/HomeListCard';
import { getOnlineClassStatus } from './online-class-status';
import { OnlineClassRow } from './OnlineClassRow';

/** Today's live and remaining online classes. Needs Plus. */
export function OnlineClassesHomeCard(): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  const query = useOnlineClasses({ period: 'upcoming' });
  const onlineClasses = query.data?.filter(
    (onlineClass) =>
      parseSchoolTimestamp(onlineClass.startsAt).date <= now.date &&
      ['live', 'upcoming'].includes(getOnlineClassStatus(onlineClass, now)),
  );
  return (
    <HomeListCard
      label="Online today"
      subject="online classes"
      query={{ ...query, data: onlineClasses }}
      renderRow={(onlineClass) => <OnlineClassRow onlineClass={onlineClass} />}
      onSeeAll={() => navigation.navigate('OnlineClasses')}
    />
  );
}
