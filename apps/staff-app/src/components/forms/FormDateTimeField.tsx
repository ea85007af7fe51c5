import type { FieldProps } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeField } from './DateTimeField';
import type { FormFieldProps } from './form-field-props';

/** A form field for a `yyyy-MM-dd` date or an `HH:mm` time. An empty string means no value. */
export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormFieldProps<Values, string> & FieldProps & { mode: 'date' | 'time' }): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value || undefined}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
