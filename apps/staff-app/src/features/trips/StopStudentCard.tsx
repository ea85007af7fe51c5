import type { QueryState, RiderGuardianResponse } from '@chalkline/api-client';
import type { RiderStatus } from '@chalkline/api-client/trips';
import { IconBlob, ListGroup, ListRow, Pill, spacing, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../formatting/details';
import { MarkStatus } from './MarkControls';

interface StopStudentCardProps {
  status: RiderStatus;
  /** The guardians of the whole trip. */
  guardiansQuery: QueryState<RiderGuardianResponse[]>;
}

/** A student with their mark, and one row per guardian that opens the chat. */
export function StopStudentCard({ status, guardiansQuery }: StopStudentCardProps): ReactNode {
  const navigation = useNavigation();
  const { rider, latestEvent } = status;
  const guardians = guardiansQuery.data?.filter(({ studentId }) => studentId === rider.studentId);
  const isLoading = !guardians && !guardiansQuery.error;

  return (
    <ListGroup>
      <ListRow
        title={rider.fullName}
        detail={joinDetails(rider.className, rider.transportNote)}
        trailing={
          latestEvent ? (
            <MarkStatus fullName={rider.fullName} event={latestEvent} />
          ) : (
            <Pill hue="neutral" label="No mark" />
          )
        }
      />
      {guardians?.map(({ guardianId, name }) => (
        <ListRow
          key={guardianId}
          title={name}
          detail="Message guardian"
          leading={<IconBlob icon={ChatCircleDotsIcon} hue="chat" size={40} />}
          onPress={() => navigation.navigate('GuardianChat', { id: guardianId })}
        />
      ))}
      {(isLoading || guardians?.length === 0) && (
        <Text variant="detail" style={styles.note}>
          {isLoading ? 'Loading guardians…' : 'No guardian to message. Ask your administrator.'}
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
