import type { DateTimePickerProps } from '@chalkline/staff-app/adapters';
import { Button, Sheet, TextField } from '@chalkline/ui';
import { isMatch } from 'date-fns/isMatch';
import { useState, type ReactNode } from 'react';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the value as text, in a field labelled "Date" or "Time". */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet
      title={props.title}
      message="A phone shows its own picker here."
      onDismiss={props.onCancel}
    >
      <ValueForm {...props} />
    </Sheet>
  );
}

function ValueForm({ mode, initialValue, onConfirm }: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  const format = VALUE_FORMATS[mode];
  const isValid = value.length === format.length && isMatch(value, format);
  return (
    <>
      <TextField label="Picker value" hint={format} value={value} onChangeText={setValue} />
      <Button label="Done" isDisabled={!isValid} onPress={() => onConfirm(value)} />
    </>
  );
}
