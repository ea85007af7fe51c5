import { TextField, type TextFieldProps } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './form-field-props';

/** A `TextField` bound to a form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, string> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
