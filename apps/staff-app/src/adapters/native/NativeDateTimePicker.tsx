import { Button, Sheet, Stack } from '@chalkline/ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../date-time-picker';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A date on which no zone changes its offset, so that every `HH:mm` exists on it. */
const REFERENCE_DATE = '2025-01-15';

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

function AndroidDialog({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(format(date, VALUE_FORMATS[mode])));
  const cancelDialog = useEffectEvent(onCancel);
  const [initialDate] = useState(() => parseValue(mode, initialValue));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
  }, [mode, initialDate]);
  return null;
}

function IosSheet({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [date, setDate] = useState(() => parseValue(mode, initialValue));
  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(format(date, VALUE_FORMATS[mode]))} />}
    >
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </Stack>
    </Sheet>
  );
}

function parseValue(mode: DateTimePickerProps['mode'], value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`);
}
