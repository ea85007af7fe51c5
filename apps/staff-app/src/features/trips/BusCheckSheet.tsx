import type { RiderStatus } from '@chalkline/api-client/trips';
import { Avatar, Button, ListGroup, ListRow, SectionLabel, Sheet } from '@chalkline/ui';
import { SeatIcon } from 'phosphor-react-native/src/icons/Seat';
import type { ReactNode } from 'react';

import { formatCount } from '../../formatting/counts';

interface BusCheckSheetProps {
  unmarkedStatuses: readonly RiderStatus[];
  /** True for a user who is not on the bus. */
  isRemote: boolean;
  onEnd(): void;
  onClose(): void;
}

/** Lists the unmarked students and asks the driver to confirm that the bus is empty. */
export function BusCheckSheet({
  unmarkedStatuses,
  isRemote,
  onEnd,
  onClose,
}: BusCheckSheetProps): ReactNode {
  return (
    <Sheet
      title="Check the bus"
      message={
        isRemote
          ? 'Ask the driver to look on and under every seat.'
          : 'Walk to the back and look on and under every seat.'
      }
      icon={SeatIcon}
      hue="transport"
      onDismiss={onClose}
      footer={
        <>
          <Button label="Bus is empty, end route" hue="transport" size="large" onPress={onEnd} />
          <Button label="Back to route" variant="tonal" hue="neutral" onPress={onClose} />
        </>
      }
    >
      {unmarkedStatuses.length > 0 && (
        <>
          <SectionLabel label={`${formatCount(unmarkedStatuses.length, 'student')} with no mark`} />
          <ListGroup>
            {unmarkedStatuses.map(({ rider }) => (
              <ListRow
                key={rider.studentId}
                title={rider.fullName}
                detail={rider.className}
                leading={<Avatar name={rider.fullName} size={36} />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
