import {
  getCurrentTimestamp,
  useSubmitWrite,
  type DelayReportResponse,
} from '@chalkline/api-client';
import { reportTripDelayWrite, type DriverTrip } from '@chalkline/api-client/trips';
import { Banner, Button, ChoicePills, IconButton, Sheet, useToast } from '@chalkline/ui';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState, type ReactNode } from 'react';

import { useWriteAction } from '../../components/use-write-action';
import { formatCount } from '../../formatting/counts';
import { formatTripName } from './trip-text';

const DELAY_OPTIONS = [5, 10, 15, 20, 30, 45].map((value) => ({ value, label: `${value} min` }));
const DEFAULT_DELAY_MINUTES = 10;

/** Sends one message to the guardians of every student who is waiting or on board. */
export function RunningLateButton({ trip }: { trip: DriverTrip }): ReactNode {
  const showToast = useToast();
  const reportDelay = useSubmitWrite(reportTripDelayWrite);
  const { runAction, buttonProps } = useWriteAction<DelayReportResponse>();
  const [isOpen, setIsOpen] = useState(false);
  const [minutes, setMinutes] = useState(DEFAULT_DELAY_MINUTES);
  const closeSheet = (): void => setIsOpen(false);

  function sendMessage(): void {
    runAction({
      submitWrite: () =>
        reportDelay(
          { path: { trip_id: trip.id }, body: { minutes, at: getCurrentTimestamp() } },
          { title: `Running ${minutes} minutes late`, detail: formatTripName(trip) },
        ),
      onFinish: (result) => {
        closeSheet();
        if (result.status === 'saved') {
          showToast(formatResult(result.response));
        }
      },
    });
  }

  return (
    <>
      <IconButton
        icon={ClockCountdownIcon}
        accessibilityLabel="Running late"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Running late?"
          message="Tell the guardians of every student who is waiting or on board."
          icon={ClockCountdownIcon}
          hue="warning"
          onDismiss={closeSheet}
          footer={
            <>
              <Button
                {...buttonProps}
                label={`Send “about ${minutes} minutes late”`}
                hue="transport"
                size="large"
                onPress={sendMessage}
              />
              <Button label="Cancel" variant="tonal" hue="neutral" onPress={closeSheet} />
            </>
          }
        >
          <ChoicePills<number>
            hue="transport"
            options={DELAY_OPTIONS}
            selectedValues={[minutes]}
            onPress={setMinutes}
          />
          {buttonProps.isDisabled && (
            <Banner hue="warning" icon={CloudSlashIcon} message="Sending needs a connection." />
          )}
        </Sheet>
      )}
    </>
  );
}

function formatResult({ guardianCount }: DelayReportResponse): string {
  return guardianCount > 0
    ? `Sent to ${formatCount(guardianCount, 'guardian')}`
    : 'There are no guardians to tell';
}
