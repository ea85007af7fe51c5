import { useSchoolTime } from '@chalkline/api-client';
import { PickerField, type FieldProps } from '@chalkline/ui';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useAdapters } from '../../adapters';
import { formatShortDate } from '../../formatting/dates';
import type { FormFieldProps } from './form-field-props';

/** A form field for a `yyyy-MM-dd` date or an `HH:mm` time. An empty string means no value. */
export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  mode,
  ...fieldProps
}: FormFieldProps<Values, string> & FieldProps & { mode: 'date' | 'time' }): ReactNode {
  const { DateTimePicker } = useAdapters();
  const now = useSchoolTime();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | undefined = field.value || undefined;

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && mode === 'date' ? formatShortDate(value, now.date) : value}
        icon={mode === 'date' ? CalendarBlankIcon : ClockIcon}
        errorMessage={fieldState.error?.message}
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
            field.onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
