import { useSchoolTime } from '@chalkline/api-client';
import { PickerField, type FieldProps } from '@chalkline/ui';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '../../adapters';
import { formatShortDate } from '../../formatting/dates';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: string | undefined;
  onChange(value: string): void;
}

/** Picks a `yyyy-MM-dd` date or an `HH:mm` time with the platform's picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const now = useSchoolTime();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && mode === 'date' ? formatShortDate(value, now.date) : value}
        icon={mode === 'date' ? CalendarBlankIcon : ClockIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          initialValue={value ?? now[mode]}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
