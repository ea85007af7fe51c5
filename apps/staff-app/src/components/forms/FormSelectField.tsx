import { PickerField, type FieldProps } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SelectSheet, type SelectOption } from '../SelectSheet';
import type { FormFieldProps } from './form-field-props';

interface SelectProps extends FieldProps {
  /** To offer "none", include an option whose value is an empty string. */
  options: readonly SelectOption[];
  placeholder?: string;
}

/** A form field whose value is one of `options`. */
export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  rules,
  options,
  ...fieldProps
}: FormFieldProps<Values, string> & SelectProps): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(({ value }) => value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          selectedValue={field.value}
          onDismiss={() => setIsOpen(false)}
          onSelect={(value) => {
            setIsOpen(false);
            field.onChange(value);
          }}
        />
      )}
    </>
  );
}
