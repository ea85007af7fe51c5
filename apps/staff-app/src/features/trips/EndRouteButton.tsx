import type { RiderStatus } from '@chalkline/api-client/trips';
import { Button } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { useState, type ReactNode } from 'react';

import { BusCheckSheet } from './BusCheckSheet';
import { blocksEnd, EndBlockedSheet } from './EndBlockedSheet';
import { filterByState } from './trip-text';
import type { TripActions } from './use-trip-actions';

interface EndRouteButtonProps {
  statuses: readonly RiderStatus[];
  /** True for a user who is not on the bus. */
  isRemote?: boolean;
  onMark: TripActions['markRider'];
  onEnd(): void;
}

/** Opens the block while a student may be on board, and the bus check once nobody is. */
export function EndRouteButton({
  statuses,
  isRemote = false,
  onMark,
  onEnd,
}: EndRouteButtonProps): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const isBlocked = statuses.some(blocksEnd);

  return (
    <>
      <Button
        label="End Route"
        icon={FlagCheckeredIcon}
        variant="tonal"
        hue="transport"
        size="large"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isBlocked && (
        <EndBlockedSheet
          statuses={statuses}
          onMark={onMark}
          onClose={closeSheet}
          onReview={() => {
            closeSheet();
            navigation.navigate('UnsentChanges');
          }}
        />
      )}
      {isOpen && !isBlocked && (
        <BusCheckSheet
          isRemote={isRemote}
          unmarkedStatuses={filterByState(statuses, 'unmarked')}
          onClose={closeSheet}
          onEnd={() => {
            closeSheet();
            onEnd();
          }}
        />
      )}
    </>
  );
}
