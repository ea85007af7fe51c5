import type { NotifPrefs } from '@chalkline/api-client';
import { IconBlob, ListGroup, ListRow, SectionLabel, SwitchRow, Text } from '@chalkline/ui';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '../../adapters';

const DEFAULT_QUIET_HOURS = { quietFrom: '21:00', quietTo: '06:00' };
const NO_QUIET_HOURS = { quietFrom: null, quietTo: null };

interface QuietHoursProps {
  preferences: NotifPrefs;
  isDisabled: boolean;
  onChange(changes: Partial<NotifPrefs>): void;
}

export function QuietHours({
  preferences: { quietFrom, quietTo },
  isDisabled,
  onChange,
}: QuietHoursProps): ReactNode {
  return (
    <>
      <SectionLabel label="Time off" />
      <ListGroup>
        <SwitchRow
          title="Quiet hours"
          detail="Every day, in school time"
          leading={<IconBlob icon={MoonIcon} hue="primary" />}
          value={quietFrom !== null}
          isDisabled={isDisabled}
          onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
        />
        {quietFrom && (
          <TimeRow
            title="From"
            time={quietFrom}
            isDisabled={isDisabled}
            onChange={(time) => onChange({ quietFrom: time })}
          />
        )}
        {quietTo && (
          <TimeRow
            title="Until"
            time={quietTo}
            isDisabled={isDisabled}
            onChange={(time) => onChange({ quietTo: time })}
          />
        )}
      </ListGroup>
      <Text variant="detail" align="center">
        Anything you silence still appears under the bell on Home.
      </Text>
    </>
  );
}

interface TimeRowProps {
  title: string;
  time: string;
  isDisabled: boolean;
  onChange(time: string): void;
}

function TimeRow({ title, time, isDisabled, onChange }: TimeRowProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(selectedTime: string): void {
    setIsOpen(false);
    onChange(selectedTime);
  }

  return (
    <>
      <ListRow
        title={title}
        trailing={
          <Text variant="section" hue={isDisabled ? 'neutral' : 'primary'}>
            {time}
          </Text>
        }
        onPress={isDisabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          initialValue={time}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
