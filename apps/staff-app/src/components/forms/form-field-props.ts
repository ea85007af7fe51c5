import type { Control, FieldPathByValue, FieldValues, UseControllerProps } from 'react-hook-form';

/** Binds a control to the form field `name`, whose type is `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  rules?: UseControllerProps<Values, FieldPathByValue<Values, Value>>['rules'];
}
