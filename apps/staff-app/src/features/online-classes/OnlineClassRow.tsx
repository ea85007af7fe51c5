import { useSchoolTime, type OnlineClassResponse } from '@chalkline/api-client';
import { ListRow, Pill, Row } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SubjectBlob } from '../../components/SubjectBlob';
import { joinDetails } from '../../formatting/details';
import { formatClassTimes, getOnlineClassStatus, STATUS_PILLS } from './online-class-status';

export function OnlineClassRow({ onlineClass }: { onlineClass: OnlineClassResponse }): ReactNode {
  const { id, title, className, subject } = onlineClass;
  const navigation = useNavigation();
  const status = getOnlineClassStatus(onlineClass, useSchoolTime());
  return (
    <ListRow
      title={title}
      detail={joinDetails(className, formatClassTimes(onlineClass))}
      leading={<SubjectBlob subject={subject} />}
      onPress={() => navigation.navigate('OnlineClass', { id })}
    >
      {status !== 'upcoming' && (
        <Row>
          <Pill {...STATUS_PILLS[status]} />
        </Row>
      )}
    </ListRow>
  );
}
