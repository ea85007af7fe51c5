import { ChoicePills, Field, type FieldProps, type Hue, type Option } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { toggleValue } from '../toggle-value';
import type { FormFieldProps } from './form-field-props';

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  hue?: Hue;
}

/** A form field whose value is one of a few `options`, all shown as pills. */
export function FormChoiceField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  rules,
  options,
  hue,
  ...fieldProps
}: FormFieldProps<Values, NoInfer<Value>> & ChoiceProps<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <ChoicePills<Value>
        options={options}
        hue={hue}
        selectedValues={[field.value]}
        onPress={field.onChange}
      />
    </Field>
  );
}

/** A form field whose value is any number of `options`, all shown as pills. */
export function FormMultiChoiceField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  rules,
  options,
  hue,
  ...fieldProps
}: FormFieldProps<Values, NoInfer<Value>[]> & ChoiceProps<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const selectedValues: Value[] = field.value;
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <ChoicePills
        role="checkbox"
        options={options}
        hue={hue}
        selectedValues={selectedValues}
        onPress={(value) => field.onChange(toggleValue(selectedValues, value))}
      />
    </Field>
  );
}
